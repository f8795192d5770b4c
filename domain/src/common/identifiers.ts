import { z } from 'zod';

/** Lowercased, so that it equals the id that PostgreSQL returns. */
export const idSchema = z.uuid().toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });
