import { z } from 'zod';

const commaSeparatedSchema = z.string().transform((text) => text.split(',').map((item) => item.trim()));
const httpUrlSchema = z.url({ protocol: /^https?$/ });

const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(1000).default(10),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  CORS_ORIGINS: commaSeparatedSchema.default([]),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SESSION_TTL_HOURS: z.coerce.number().positive().max(8760).default(168),
  ROOM_TOKEN_SECRET: z.string().min(32),
  TURN_URLS: commaSeparatedSchema.pipe(z.array(z.string().regex(/^turns?:\S+$/))).optional(),
  TURN_SECRET: z.string().optional(),
  APNS_URL: httpUrlSchema.optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_KEY_FILE: z.string().optional(),
  APNS_BUNDLE_ID: z.string().optional(),
  FCM_URL: httpUrlSchema.optional(),
  FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
});

/** Optional services. Each needs all of its settings or none. */
const SETTING_GROUPS = [
  ['TURN_URLS', 'TURN_SECRET'],
  ['APNS_URL', 'APNS_TEAM_ID', 'APNS_KEY_ID', 'APNS_KEY_FILE', 'APNS_BUNDLE_ID'],
  ['FCM_URL', 'FCM_SERVICE_ACCOUNT_FILE'],
] as const;

const configSchema = settingsSchema.superRefine((config, context) => {
  for (const group of SETTING_GROUPS) {
    const definedName = group.find((name) => config[name] !== undefined);
    const missingNames = definedName ? group.filter((name) => config[name] === undefined) : [];
    for (const name of missingNames) {
      context.addIssue({ code: 'custom', path: [name], message: `Required when ${definedName} is set` });
    }
  }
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
