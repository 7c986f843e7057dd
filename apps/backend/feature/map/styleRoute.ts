import { mapStyleSchema, styleDocument, type TileProvider } from "@packages/domain/map/styles";
import { Hono } from "hono";
import { HTTPException } from "hono/http-exception";

export function createStyleRoute(provider: TileProvider | null): Hono {
  return new Hono()
    .get("/maps", (c) => c.json({ provider }))
    .get("/maps/styles/:style", (c) => {
      const style = mapStyleSchema.safeParse(c.req.param("style")).data;
      if (!style) throw new HTTPException(404, { message: "There is no such style." });
      if (!provider) throw new HTTPException(404, { message: "The server has no MAPBOX_TOKEN." });
      return c.json(styleDocument(style, provider));
    });
}
