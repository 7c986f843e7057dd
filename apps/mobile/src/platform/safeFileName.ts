/** A name that may hold a pilot's text, made fit to be one file in one folder. */
export function safeFileName(name: string): string {
  return name.replace(/[\\/:*?"<>|%#\s]+|^\.+/g, "_").slice(-80);
}
