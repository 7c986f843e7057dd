import * as z from "zod";

/** Unlike `z.array(item).max(most)`, it refuses a long list before it looks at any item. */
export function listOf<Item extends z.ZodType>(item: Item, most: number) {
  return z.array(z.unknown()).max(most).pipe(z.array(item));
}
