import type { Credentials } from "@/contract/auth";
import type { DeviceSettings } from "@/offline/types";

import type { Database } from "./database";

export type Profile = Pick<Credentials, "user" | "school">;

export async function loadDeviceSettings(database: Database): Promise<Partial<DeviceSettings>> {
  const [row] = await database.selectRows<{ settings: string }>(
    "SELECT settings FROM device_settings",
  );
  return row ? JSON.parse(row.settings) : {};
}

export async function saveDeviceSettings(
  database: Database,
  settings: DeviceSettings,
): Promise<void> {
  await database.runStatement("REPLACE INTO device_settings (id, settings) VALUES (1, ?)", [
    JSON.stringify(settings),
  ]);
}

export async function loadSignedInProfile(database: Database): Promise<Profile | null> {
  const [row] = await database.selectRows<{ profile: string }>(
    "SELECT profile FROM accounts WHERE profile IS NOT NULL",
  );
  return row ? JSON.parse(row.profile) : null;
}

/** Makes `profile` the only signed-in account. Null signs every account out. */
export function saveSignedInProfile(database: Database, profile: Profile | null): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement("UPDATE accounts SET profile = NULL", []);
    if (profile === null) return;
    await transaction.runStatement(
      `INSERT INTO accounts (ownerUserId, profile) VALUES (?, ?)
       ON CONFLICT (ownerUserId) DO UPDATE SET profile = excluded.profile`,
      [profile.user.id, JSON.stringify(profile)],
    );
  });
}
