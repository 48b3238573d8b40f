/** Validates the release build's server address, and removes any trailing slash. */
export function parseServerUrl(value: string | undefined): string {
  if (value === undefined || !/^https:\/\/[^\s/?#]+[^\s?#]*$/.test(value)) {
    throw new Error(`EXPO_PUBLIC_SERVER_URL must be an https:// URL, but is "${value ?? ""}"`);
  }
  return value.replace(/\/+$/, "");
}
