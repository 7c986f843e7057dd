/** `unasked` can still be asked for; `denied` is changed only in the system's settings. */
export type Permission = "granted" | "unasked" | "denied";
