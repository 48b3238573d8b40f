import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";

import { expect, it } from "vitest";

import { environmentSchema, readConfig } from "@/server/config";

const EXAMPLE = parseEnv(readFileSync(".env.example", "utf8"));
const VALID = { ...EXAMPLE, TRUSTED_PROXIES: "10.0.0.0/8, ::1" };

it("lists every setting in .env.example", () => {
  expect(Object.keys(EXAMPLE)).toEqual(
    expect.arrayContaining(Object.keys(environmentSchema.shape)),
  );
});

it("accepts .env.example once a proxy is declared", () => {
  expect(readConfig(VALID)).toMatchObject({
    port: 4000,
    storage: { directory: ".data/media" },
    settings: {
      requireHttps: true,
      trustedProxies: ["10.0.0.0/8", "::1"],
      redirectUris: ["sheaf://sign-in"],
    },
  });
});

it("selects S3 when its three settings are given", () => {
  const s3 = {
    S3_URL: "https://s3.example.org/pages",
    S3_ACCESS_KEY_ID: "id",
    S3_SECRET_ACCESS_KEY: "secret",
  };
  expect(readConfig({ ...VALID, ...s3 }).storage).toEqual({
    url: s3.S3_URL,
    region: "us-east-1",
    accessKeyId: "id",
    secretAccessKey: "secret",
  });
});

it.each([
  ["DATABASE_URL", ""],
  ["DATABASE_URL", "mysql://db/sheaf"],
  ["DATABASE_POOL_SIZE", "0"],
  ["SMTP_URL", "mail.example.org"],
  ["MAIL_FROM", "Sheaf"],
  ["PORT", "eighty"],
  ["HOST", "not a host"],
  ["LOG_LEVEL", "trace"],
  ["TRUSTED_PROXIES", ""],
  ["TRUSTED_PROXIES", "true"],
  ["TLS_CERT_FILE", "no-such-file.pem"],
  ["TLS_KEY_FILE", "package.json"],
  ["S3_URL", "https://s3.example.org/bucket-without-keys"],
  ["S3_ACCESS_KEY_ID", "key-without-bucket"],
  ["REDIRECT_URIS", "http://app.example.org/sign-in"],
  ["CORS_ORIGINS", "*"],
])("names %s when it is %j", (name, value) => {
  expect(() => readConfig({ ...VALID, [name]: value })).toThrow(new RegExp(`${name}.* must `));
});

it("refuses TLS files that are not a certificate and its key", () => {
  const files = { TLS_CERT_FILE: "package.json", TLS_KEY_FILE: "package.json" };
  expect(() => readConfig({ ...VALID, ...files })).toThrow("must be a PEM certificate and its key");
});

it("names all bad settings at once, without their values", () => {
  expect(() => readConfig({ ...VALID, DATABASE_URL: "user:secret@db", PORT: "-1" })).toThrow(
    /^Invalid settings.*\n +DATABASE_URL must be a postgres:\/\/ address\n +PORT must be an integer from 0 to 65535$/,
  );
});
