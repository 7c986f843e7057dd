import { HTTPException } from "hono/http-exception";

export function serverBusy(): HTTPException {
  return new HTTPException(503, { message: "The server is busy. Try again shortly." });
}
