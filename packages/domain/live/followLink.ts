export type FollowLink = { server: string; token: string };

const LINK = /(https?:\/\/[^\s?#@]{1,300}?)\/app\/follow\/([\w-]{1,100})/i;

export function writeFollowLink({ server, token }: FollowLink): string {
  return `${server.replace(/\/$/, "")}/app/follow/${token}`;
}

/** Also finds the link in a message that was pasted whole. */
export function readFollowLink(text: string): FollowLink | null {
  const [, server, token] = LINK.exec(text) ?? [];
  return server && token ? { server, token } : null;
}
