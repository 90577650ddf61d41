/** The server's settings, named as the environment variables that carry them. */
import * as z from 'zod';

const DomainListSchema = z
  .string()
  .transform(text =>
    text
      .toLowerCase()
      .split(/[\s,@]+/)
      .filter(Boolean)
  )
  .pipe(z.array(z.hostname('must be a comma-separated list of domains')));

const HttpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
  .transform(url => url.replace(/\/+$/, ''));

const PortSchema = z.coerce.number('must be a number from 0 to 65535').int().min(0).max(65_535);

export const SettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
  AUTH_SECRET: z.string().min(32, 'must have at least 32 characters'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must contain an e-mail address'),
  PUBLIC_URL: HttpUrlSchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: PortSchema.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: PortSchema.optional(),
  STORAGE_DIR: z.string().default('.data/files'),
  S3_ENDPOINT: HttpUrlSchema.optional(),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  REDIS_URL: z
    .url({ protocol: /^rediss?$/, error: 'must be a redis:// or rediss:// URL' })
    .optional(),
  MOODLE_URL: HttpUrlSchema.optional(),
  SUPPORT_EMAIL: z.email('must be an e-mail address').optional(),
  SIGNUP_EMAIL_DOMAINS: DomainListSchema.optional(),
  TEACHER_EMAIL_DOMAINS: DomainListSchema.optional(),
  TRUST_PROXY: z.stringbool({ error: 'must be true or false' }).default(false),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Applies once any `S3_*` variable is set, so that files never go to the disk by mistake. */
export const S3SettingsSchema = SettingsSchema.required({
  S3_ENDPOINT: true,
  S3_BUCKET: true,
  S3_ACCESS_KEY_ID: true,
  S3_SECRET_ACCESS_KEY: true,
});

export type Settings = z.infer<typeof SettingsSchema>;
