import type { Database } from "./db/tables";
import type { Mailer } from "./mail/mailer";
import type { MediaStorage } from "./storage/mediaStorage";

export interface ServerSettings {
  /** The only addresses that sign-in returns to, compared exactly. */
  redirectUris: readonly string[];
  /** Browser origins that may call the API. */
  corsOrigins: readonly string[];
  /** Refuses plain HTTP and marks cookies Secure. */
  requireHttps: boolean;
  tls?: { cert: Buffer; key: Buffer };
  /** Addresses or CIDR ranges whose X-Forwarded-* headers are trusted. */
  trustedProxies?: readonly string[];
}

/** What `buildServer` depends on. The caller opens and closes these. */
export interface ServerPorts {
  db: Database;
  storage: MediaStorage;
  mailer: Mailer;
  settings: ServerSettings;
  /** Logging is off if this is absent. */
  log?: { level: string; stream: { write(line: string): void } };
}
