const OPENS_A_TASK = /^(xctskz?:|content:\/\/|file:\/\/)/i;

/** Turns a task code or a file that opened the app into the link of the import screen. */
export function asAppLink(url: string): string {
  return OPENS_A_TASK.test(url) ? `glider://app/task-import?text=${encodeURIComponent(url)}` : url;
}
