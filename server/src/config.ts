import {z} from 'zod';
import {UsageError} from './runtime/runMain';

const PORT_RANGE = 'must be a port number from 0 to 65535';

export const portSetting = z.coerce
  .number(PORT_RANGE)
  .int(PORT_RANGE)
  .min(0, PORT_RANGE)
  .max(65_535, PORT_RANGE);
const list = z.string().transform(text => text.split(',').map(entry => entry.trim()));
const proxyAddress = z
  .union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
    error: "must list your proxies' addresses or CIDR ranges",
  })
  .refine(range => !range.endsWith('/0'), 'must not be a /0 range, which trusts every client');
const origin = z
  .url({protocol: /^https?$/, error: 'must be an http:// or https:// address', abort: true})
  .refine(url => new URL(url).pathname === '/', 'must have no path');

export const databaseSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgresql:// address'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
});

const serverSettings = databaseSettings.extend({
  ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSetting.default(4000),
  PUBLIC_URL: origin.optional(),
  TRUST_PROXY: list.pipe(z.array(proxyAddress)).optional(),
  RATE_LIMIT_SCALE: z.coerce.number().positive().default(1),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSetting.optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
export type Config = z.infer<typeof serverSettings>;

/** The release entry also builds its services from the environment. */
export const releaseSettings = serverSettings
  .extend({
    MARKETPLACE_PROFILES: list,
    SMTP_URL: z
      .url({protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address'})
      .optional(),
    MAIL_FROM: z.email().optional(),
    APPLE_BUNDLE_ID: z.string().optional(),
    APPLE_SERVICES_ID: z.string().optional(),
    GOOGLE_WEB_CLIENT_ID: z.string().optional(),
    GOOGLE_IOS_CLIENT_ID: z.string().optional(),
  })
  .refine(settings => !settings.SMTP_URL || settings.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set when SMTP_URL is',
  });
export type ReleaseConfig = z.infer<typeof releaseSettings>;

export type Environment = Record<string, string | undefined>;

/** Stops with a line for each bad setting. It never repeats a value, which may be a secret. */
export function readSettings<Settings>(schema: z.ZodType<Settings>, env: Environment): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = schema.safeParse(given, {
    error: issue => (issue.input === undefined ? 'must be set' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(({path, message}) => `${String(path[0])}: ${message}`);
    throw new UsageError(lines.join('\n'));
  }
  return result.data;
}

export const readConfig = (env: Environment): Config => readSettings(serverSettings, env);
