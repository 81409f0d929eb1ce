import { z } from "zod";

export const MAX_PAGE_SIZE = 1000;

export const pageQuerySchema = z.object({
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
  cursor: z.base64url().max(2000).optional(),
});

export type PageQuery = z.output<typeof pageQuerySchema>;
export type Page<Item> = { items: Item[]; nextCursor: string | null };

export type PageSchema<Item extends z.ZodType> = z.ZodObject<{
  items: z.ZodArray<Item>;
  nextCursor: z.ZodNullable<z.ZodString>;
}>;

export function createPageSchema<Item extends z.ZodType>(item: Item): PageSchema<Item> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
