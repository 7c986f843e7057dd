import type { Paged } from "@packages/types/guide";
import { useCallback, useState } from "react";
import type { ZodType } from "zod";

import { api } from "@/api/client";
import { useLoaded } from "@/hooks/useLoaded";

const PAGE_SIZE = 20;

export type GuideListing<Item> = ReturnType<typeof useGuideList<Item>>;

/** One page of `/guide/<path>` at a time. Another path starts again at the first. */
export function useGuideList<Item>(path: string, schema: ZodType<Paged<Item>>) {
  const [turned, setTurned] = useState({ path, offset: 0 });
  const offset = turned.path === path ? turned.offset : 0;
  const { data, error, reload } = useLoaded(
    useCallback(async () => {
      const reply = await api.get(`/guide/${path}`, { params: { offset, limit: PAGE_SIZE } });
      return { ...schema.parse(reply.data), path, offset };
    }, [path, offset, schema]),
  );
  const page = data?.path === path && data.offset === offset ? data : undefined;
  const turn = (pages: number) => () => setTurned({ path, offset: offset + pages * PAGE_SIZE });

  return {
    ...{ items: page?.items, offset, error, reload },
    previous: offset > 0 ? turn(-1) : undefined,
    next: page?.more ? turn(1) : undefined,
  };
}
