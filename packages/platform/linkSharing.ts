export type LinkSharingPort = { share: (url: string) => Promise<"shared" | "copied"> };
