import { z } from 'zod';

export type SessionTokens = { accessToken: string; refreshToken: string };

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });
