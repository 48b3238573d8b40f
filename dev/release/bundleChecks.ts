import { DEMO_SCHOOL, DEMO_USERS } from "@/dev/demo/demoSchool";

export interface BundleModule {
  /** Relative to the repository root. */
  path: string;
  /** Compiled code, without comments. */
  code: string;
}

const NON_APP_PATH = /^(dev|test|server)\//;

const MISSING_IN_HERMES = [
  /\.toSorted\(/,
  /\b(Object|Map)\.groupBy\b/,
  /\bArray\.fromAsync\b/,
  /\bcrypto\.(randomUUID|subtle|getRandomValues)\b/,
  /\bIntl\.(RelativeTimeFormat|PluralRules|ListFormat|Segmenter|DisplayNames)\b/,
  /\bWebAssembly\./,
];

const TEST_LOGIN_TEXTS = [
  DEMO_SCHOOL.name,
  ...Object.values(DEMO_USERS).flatMap(({ email, displayName }) => [email, displayName]),
];

/** Checks one platform's release bundle. */
export function findBundleProblems(modules: BundleModule[]): string[] {
  return [
    ...modules.flatMap(findModuleProblems),
    ...findNetInfoProblems(modules),
    ...findStyleProblems(modules),
  ];
}

function findModuleProblems({ path, code }: BundleModule): string[] {
  const problems: string[] = [];
  if (NON_APP_PATH.test(path)) problems.push(`${path} is not part of the app`);
  for (const text of TEST_LOGIN_TEXTS) {
    if (code.includes(text)) problems.push(`${path} contains the test login "${text}"`);
  }
  for (const pattern of MISSING_IN_HERMES) {
    const match = pattern.exec(code);
    if (match) problems.push(`${path} uses "${match[0]}", which Hermes lacks`);
  }
  if (isOwnSource(path) && /["'`]http:\/\/(?!www\.w3\.org)/.test(code)) {
    problems.push(`${path} contains a plain HTTP address`);
  }
  return problems;
}

function findNetInfoProblems(modules: BundleModule[]): string[] {
  const isCheckDisabled = modules.some(
    ({ path, code }) => isOwnSource(path) && /reachabilityShouldRun:[^,}]*(false|!1)/.test(code),
  );
  return isCheckDisabled
    ? []
    : ["NetInfo's reachability check, which polls Google, is not turned off"];
}

/** Every Metro start empties NativeWind's output, so a concurrent build succeeds without styles. */
function findStyleProblems(modules: BundleModule[]): string[] {
  const hasCompiledRule = modules.some(({ code }) => code.includes('"bg-page":{'));
  return hasCompiledRule ? [] : ["NativeWind's compiled styles are missing"];
}

function isOwnSource(path: string): boolean {
  return !path.includes("node_modules/");
}
