import path from 'node:path';
import { z } from 'zod';

const httpUrlSchema = z.url({ protocol: /^https?$/ });

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
});

const environmentSchema = databaseEnvironmentSchema.extend({
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  MEDIA_DIRECTORY: z
    .string()
    .min(1)
    .transform((directory) => path.resolve(directory)),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(1),
  SMS_WEBHOOK_URL: httpUrlSchema.optional(),
  PUSH_WEBHOOK_URL: httpUrlSchema.optional(),
  WEBHOOK_TOKEN: z.string().min(1).optional(),
  METRICS_PORT: z.coerce.number().int().min(1).max(65_535).optional(),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  MESSAGE_RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(600),
});

export type Config = z.output<typeof environmentSchema>;

/** A start-up failure that the operator can fix. Its message is printed without a stack trace. */
export class StartupError extends Error {}

function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} (${issue.message})`);
  throw new StartupError(`Invalid configuration: ${problems.join(', ')}`);
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(environmentSchema, environment);
}

export function parseDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}
