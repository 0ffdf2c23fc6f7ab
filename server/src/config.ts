import { z } from 'zod';

const commaSeparatedSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(1000).default(10),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  CORS_ORIGINS: commaSeparatedSchema.default([]),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SESSION_TTL_HOURS: z.coerce.number().positive().max(8760).default(168),
});

export type Config = z.output<typeof configSchema>;

export type Environment = Record<string, string | undefined>;

/** Validates environment variables. An empty variable counts as unset. */
export function loadConfig(environment: Environment): Config {
  const definedEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = configSchema.safeParse(Object.fromEntries(definedEntries));
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
