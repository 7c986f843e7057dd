import type { MediaFilesPort } from "@packages/platform/mediaFiles";

const shelf = () => caches.open("glider.media");
const keyOf = (id: string) => `/waiting/${id}`;

export const mediaFiles: MediaFilesPort = {
  async keep(id, uri) {
    const content = await (await fetch(uri)).blob();
    await (await shelf()).put(keyOf(id), new Response(content));
    return content.size;
  },

  async send(id, url, headers) {
    const kept = await (await shelf()).match(keyOf(id));
    if (!kept) return null;
    const reply = await fetch(url, { method: "PUT", headers, body: await kept.blob() });
    return { status: reply.status, body: await reply.text() };
  },

  discard: async (id) => void (await (await shelf()).delete(keyOf(id))),
};
