import * as z from "zod";

export const flightIdSchema = z.uuid().brand<"FlightId">();
export type FlightId = z.infer<typeof flightIdSchema>;
