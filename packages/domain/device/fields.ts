/** A sentence's fields, with its name at 0, so that they are numbered as in the makers' tables. */
export type Fields = readonly (string | undefined)[];

const DECIMAL = /^[+-]?(\d{1,12}(\.\d*)?|\.\d+)$/;
export const MAX_CALL_SIGN_LENGTH = 32;
const HEX = /^[0-9a-f]{1,8}$/i;

/** Null for an empty field, which `Number` would make 0, and for any of the `missing` marks. */
export function decimal(field: string | undefined, ...missing: number[]): number | null {
  if (field === undefined || !DECIMAL.test(field)) return null;
  return missing.includes(Number(field)) ? null : Number(field);
}

export function hex(field: string | undefined): number | null {
  return field !== undefined && HEX.test(field) ? Number.parseInt(field, 16) : null;
}

export function divided(value: number | null, divisor: number): number | null {
  return value === null ? null : value / divisor;
}

export function within(value: number | null, min: number, max: number): number | null {
  return value !== null && value >= min && value <= max ? value : null;
}

/** What another aircraft calls itself, as one short line. Null if that leaves nothing. */
export function callSign(text: string | undefined): string | null {
  const characters = [...(text ?? "").replace(/\p{Cc}/gu, "").trim()];
  return characters.slice(0, MAX_CALL_SIGN_LENGTH).join("") || null;
}

export function addressOf(value: number): string {
  return value.toString(16).toUpperCase().padStart(6, "0");
}
