import { readFileSync } from "node:fs";
import { createSecureContext } from "node:tls";

import { z } from "zod";

import { APP_REDIRECT_URI } from "@/contract/auth";

import type { SmtpSettings } from "./mail/smtpMailer";
import type { ServerSettings } from "./ports";
import type { StorageSettings } from "./storage/openStorage";

type Environment = Record<string, string | undefined>;

/** Its message names each bad setting and never quotes a value, which may be a secret. */
export class ConfigError extends Error {
  override readonly name = "ConfigError";

  constructor(problems: readonly string[]) {
    super(["Invalid settings (see .env.example):", ...problems].join("\n  "));
  }
}

function buildListSchema(itemSchema: z.ZodType<string, string>) {
  return z
    .string()
    .transform((text) => text.split(",").map((item) => item.trim()))
    .pipe(z.array(itemSchema));
}

function buildIntegerSchema(min: number, max: number) {
  const error = `must be an integer from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

const fileSchema = z.string().transform((filePath, context) => {
  try {
    return readFileSync(filePath);
  } catch (error) {
    context.addIssue(`must be a readable file (${(error as NodeJS.ErrnoException).code})`);
    return z.NEVER;
  }
});

const databaseSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must be a postgres:// address" }),
  DATABASE_POOL_SIZE: buildIntegerSchema(2, 200).default(10),
});

const storageSchema = z.object({
  MEDIA_DIRECTORY: z.string().default(".data/media"),
  S3_URL: z
    .url({ protocol: /^https?$/, error: "must be the http(s):// address of a bucket" })
    .optional(),
  S3_REGION: z.string().default("us-east-1"),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
});

export const environmentSchema = z.object({
  ...databaseSchema.shape,
  ...storageSchema.shape,
  HOST: z.union([z.hostname(), z.ipv6()], "must be an IP address or host name").default("0.0.0.0"),
  PORT: buildIntegerSchema(0, 65535).default(4000),
  TLS_CERT_FILE: fileSchema.optional(),
  TLS_KEY_FILE: fileSchema.optional(),
  TRUSTED_PROXIES: buildListSchema(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "must list IP addresses or CIDR ranges"),
  ).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// address" }),
  MAIL_FROM: z.string("must be the sender's e-mail address").regex(/\S@\S/),
  REDIRECT_URIS: buildListSchema(
    z.url({ protocol: /^(?!http$)/, error: "must list app or https:// addresses" }),
  ).default([APP_REDIRECT_URI]),
  CORS_ORIGINS: buildListSchema(
    z.string().regex(/^https:\/\/[^/*]+$/, "must list https:// origins, without a path"),
  ).default([]),
  LOG_LEVEL: z.enum(["info", "warn", "error"], "must be info, warn or error").default("info"),
});

/** An empty variable counts as unset. */
function parseEnvironment<Values>(schema: z.ZodType<Values>, environment: Environment): Values {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== "")),
  );
  if (result.success) return result.data;
  throw new ConfigError([
    ...new Set(result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`)),
  ]);
}

export function readDatabaseUrl(environment: Environment = process.env): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function readStorageSettings(environment: Environment = process.env): StorageSettings {
  const values = parseEnvironment(storageSchema, environment);
  const {
    S3_URL: url,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = values;
  if (!url && !accessKeyId && !secretAccessKey) return { directory: values.MEDIA_DIRECTORY };
  if (!url || !accessKeyId || !secretAccessKey) {
    throw new ConfigError([
      "S3_URL, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set together",
    ]);
  }
  return { url, region: values.S3_REGION, accessKeyId, secretAccessKey };
}

function buildTlsSettings(cert?: Buffer, key?: Buffer): ServerSettings["tls"] {
  if (!cert && !key) return undefined;
  if (!cert || !key) throw new ConfigError(["TLS_CERT_FILE and TLS_KEY_FILE must be set together"]);
  try {
    createSecureContext({ cert, key });
  } catch {
    throw new ConfigError(["TLS_CERT_FILE and TLS_KEY_FILE must be a PEM certificate and its key"]);
  }
  return { cert, key };
}

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  logLevel: string;
  storage: StorageSettings;
  smtp: SmtpSettings;
  settings: ServerSettings;
}

export function readConfig(environment: Environment = process.env): Config {
  const values = parseEnvironment(environmentSchema, environment);
  const tls = buildTlsSettings(values.TLS_CERT_FILE, values.TLS_KEY_FILE);
  if (!tls && !values.TRUSTED_PROXIES) {
    throw new ConfigError([
      "TLS_CERT_FILE and TLS_KEY_FILE, or TRUSTED_PROXIES, must be set: plain HTTP is not served",
    ]);
  }

  return {
    databaseUrl: values.DATABASE_URL,
    databasePoolSize: values.DATABASE_POOL_SIZE,
    host: values.HOST,
    port: values.PORT,
    logLevel: values.LOG_LEVEL,
    storage: readStorageSettings(environment),
    smtp: { url: values.SMTP_URL, from: values.MAIL_FROM },
    settings: {
      redirectUris: values.REDIRECT_URIS,
      corsOrigins: values.CORS_ORIGINS,
      requireHttps: true,
      tls,
      trustedProxies: values.TRUSTED_PROXIES,
    },
  };
}
