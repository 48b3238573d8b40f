import type { Credentials } from "@/contract/auth";
import type { SecretStore } from "@/offline/ports";
import type { Database } from "@/offline/storage/database";
import { loadSignedInProfile, saveSignedInProfile } from "@/offline/storage/deviceRepository";

const TOKEN_KEY = "sheaf.token";

interface StoredToken {
  userId: string;
  token: string;
}

/** The keychain survives a reinstall, so a token counts only if the database names its user. */
export async function loadCredentials(
  database: Database,
  secrets: SecretStore,
): Promise<Credentials | null> {
  const profile = await loadSignedInProfile(database);
  if (!profile) return null;
  const secret = await secrets.getSecret(TOKEN_KEY);
  if (secret === null) return null;
  const { userId, token }: StoredToken = JSON.parse(secret);
  return userId === profile.user.id ? { ...profile, token } : null;
}

export async function saveCredentials(
  database: Database,
  secrets: SecretStore,
  { token, user, school }: Credentials,
): Promise<void> {
  const storedToken: StoredToken = { userId: user.id, token };
  await secrets.setSecret(TOKEN_KEY, JSON.stringify(storedToken));
  await saveSignedInProfile(database, { user, school });
}

/** Either deletion ends the sign-in, so this rejects only if both fail. */
export async function deleteCredentials(database: Database, secrets: SecretStore): Promise<void> {
  const errors: unknown[] = [];
  await secrets.deleteSecret(TOKEN_KEY).catch((error) => errors.push(error));
  await saveSignedInProfile(database, null).catch((error) => errors.push(error));
  if (errors.length === 2) throw errors[0];
}
