import { satisfies } from "semver";

/** Compares every installed copy in the lockfile's `packages` with the Expo SDK's `pins`. */
export function findPinProblems(
  packages: Record<string, { version?: string }>,
  pins: Record<string, string>,
): string[] {
  return Object.entries(packages).flatMap(([location, { version = "" }]) => {
    const range = pins[location.split("node_modules/").at(-1)!];
    return range && !satisfies(version, range)
      ? [`${location} is ${version}, but the SDK pins ${range}`]
      : [];
  });
}
