import { z } from 'zod';

export const PAGE_SIZE = 50;

export type Page<Item> = { items: Item[]; nextCursor: string | null };

export const pageQuerySchema = z.object({ cursor: z.string().max(1000).optional() });
export type PageQuery = z.infer<typeof pageQuerySchema>;
