import { z } from 'zod';

const OIDC_VARIABLES = ['OIDC_ISSUER', 'OIDC_CLIENT_ID', 'OIDC_CLIENT_SECRET'] as const;

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string('Required.').regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL.'),
});

export const configSchema = databaseConfigSchema
  .extend({
    JWT_SECRET: z.string('Required.').min(32, 'Expected at least 32 characters.'),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
    /** The number of reverse proxies in front of the server. */
    TRUST_PROXY: z.coerce.number('Expected the number of proxies.').int().min(0).default(0),
    AUTH_RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(20),
    API_RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(1200),
    OIDC_ISSUER: z.url({ protocol: /^https$/, error: 'Expected an https:// URL.' }).optional(),
    OIDC_CLIENT_ID: z.string().optional(),
    OIDC_CLIENT_SECRET: z.string().optional(),
    OIDC_PROVIDER_NAME: z.string().default('Google'),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL.' }).optional(),
    SMTP_FROM: z.string().optional(),
  })
  .refine(
    (config) =>
      OIDC_VARIABLES.every((name) => !config[name]) ||
      (OIDC_VARIABLES.every((name) => config[name]) && config.PUBLIC_URL),
    `Social sign-in requires all of ${OIDC_VARIABLES.join(', ')} and PUBLIC_URL.`,
  );

export type Config = z.infer<typeof configSchema>;

/** Validates `process.env`, treating an empty variable as unset. Exits with status 1 when it is invalid. */
export function readEnvironment<Output>(schema: z.ZodType<Output>): Output {
  const variables = Object.entries(process.env).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;

  process.stderr.write(`Invalid configuration:\n${z.prettifyError(result.error)}\n`);
  process.exit(1);
}
