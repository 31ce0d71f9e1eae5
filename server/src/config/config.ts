import { getCountries } from 'libphonenumber-js/mobile';
import { z } from 'zod';

const positiveInteger = z.coerce.number().int().positive();
const port = z.coerce.number().int().min(0).max(65_535);

const configSchema = z.object({
  PORT: port.default(3000),
  /** Without it, the server listens on every address. */
  HOST: z.string().min(1).optional(),
  METRICS_PORT: port.optional(),
  METRICS_HOST: z.string().min(1).default('127.0.0.1'),
  DATABASE_PATH: z.string().min(1).default('data/vico.sqlite'),
  /** By default a file beside the database. */
  REVOCATION_LOG_PATH: z.string().min(1).optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  /** Comma-separated addresses or subnets whose `X-Forwarded-For` header is trusted. */
  TRUSTED_PROXIES: z
    .string()
    .default('127.0.0.1,::1')
    .transform((value) => value.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))),
  AUTH_REQUESTS_PER_MINUTE: positiveInteger.default(600),
  /** Comma-separated ISO 3166 codes of the countries whose new phones may receive an SMS code. */
  SMS_COUNTRIES: z
    .string()
    .default('BR')
    .transform((value) =>
      value
        .toUpperCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    )
    .pipe(z.array(z.enum(getCountries(), 'expected a two-letter country code')).min(1)),
  SMS_DAILY_BUDGET: positiveInteger.min(10).default(5000),
  ANALYSES_PER_HOUR: positiveInteger.default(30),
  SKIN_MODEL_WORKER_COUNT: positiveInteger.default(1),
  SKIN_MODEL_QUEUE_LIMIT: positiveInteger.default(16),
});

export type Config = z.infer<typeof configSchema>;

/** Injection token of the validated {@link Config}. */
export const CONFIG = Symbol('CONFIG');

/** Throws an error that names every invalid variable. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.infer<Schema> {
  const result = schema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(configSchema, environment);
}
