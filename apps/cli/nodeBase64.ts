/** Stands in for rfc4648 in the build. Node decodes the geoid's grid many times as fast. */
export const base64 = { parse: (text: string) => Buffer.from(text, "base64") };
