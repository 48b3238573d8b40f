import { expect, test } from "vitest";

import { parseServerUrl } from "@/device/serverUrl";

test("removes a trailing slash from an https URL", () => {
  expect(parseServerUrl("https://sheaf.example/")).toBe("https://sheaf.example");
});

test.each([
  undefined,
  "",
  "http://sheaf.example",
  "sheaf.example",
  "https://",
  "https://sheaf.example/?a=1",
])("rejects %j and names the setting", (value) => {
  expect(() => parseServerUrl(value)).toThrow("EXPO_PUBLIC_SERVER_URL");
});
