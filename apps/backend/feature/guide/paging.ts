import type { Paged, PageQuery } from "@packages/types/guide";

type Query<Item> = { offset(skipped: number): { limit(most: number): PromiseLike<Item[]> } };

/** Reads one row past the page, to know whether another follows. */
export async function paged<Item>(query: Query<Item>, page: PageQuery): Promise<Paged<Item>> {
  const rows = await query.offset(page.offset).limit(page.limit + 1);
  return { items: rows.slice(0, page.limit), more: rows.length > page.limit };
}
