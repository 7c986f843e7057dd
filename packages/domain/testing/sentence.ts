/** An NMEA sentence with its checksum, as a device would send it. */
export function sentence(body: string): string {
  const checksum = new TextEncoder().encode(body).reduce((sum, byte) => sum ^ byte, 0);
  return `$${body}*${checksum.toString(16).padStart(2, "0")}`;
}
