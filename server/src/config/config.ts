import { z } from 'zod';

const positiveInteger = z.coerce.number().int().positive();
const port = z.coerce.number().int().min(0).max(65_535);

const configSchema = z.object({
  PORT: port.default(3000),
  METRICS_PORT: port.optional(),
  METRICS_HOST: z.string().min(1).default('127.0.0.1'),
  DATABASE_PATH: z.string().min(1).default('data/vico.sqlite'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  /** Comma-separated addresses or subnets whose `X-Forwarded-For` header is trusted. */
  TRUSTED_PROXIES: z
    .string()
    .default('')
    .transform((value) => value.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))),
  AUTH_REQUESTS_PER_MINUTE: positiveInteger.default(30),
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
