const PIECE_BYTES = 8192;
/** Where Windows-1252 differs from Latin-1. A phone's TextDecoder knows only UTF-8. */
const FROM_0X80 = "€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8dŽ\x8f\x90‘’“”•–—˜™š›œ\x9džŸ";

/** Instruments and Windows programs save names in UTF-8 or Windows-1252, and do not say which. */
export function textOf(bytes: Uint8Array): string {
  const text = new TextDecoder().decode(bytes);
  if (!text.includes("\uFFFD")) return text;
  let latin1 = "";
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    latin1 += String.fromCharCode(...bytes.subarray(at, at + PIECE_BYTES));
  }
  return latin1.replace(/[\x80-\x9f]/g, (control) =>
    FROM_0X80.charAt(control.charCodeAt(0) - 0x80),
  );
}
