import type { AndroidManifest, NativeProject } from "./nativeProject";

const CAMERA_PERMISSION = "android.permission.CAMERA";
/** Android grants these at install, without asking the user. */
const INSTALL_TIME_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.INTERNET",
  "android.permission.VIBRATE",
];
const METRICS_SERVICE =
  "com.google.android.datatransport.runtime.backends.TransportBackendDiscovery";
const RESTRICTED_RESIZABILITY = "android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY";
const URL_SCHEME = "sheaf";

export function findIosProblems({ infoPlist, appDelegate }: NativeProject): string[] {
  const problems: string[] = [];

  const permissions = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
  if (permissions.join() !== "NSCameraUsageDescription") {
    problems.push(`Expected only the camera permission, found [${permissions.join(", ")}]`);
  }

  const transportExceptions = Object.entries(infoPlist.NSAppTransportSecurity ?? {}).filter(
    ([, value]) => value !== false,
  );
  for (const [key] of transportExceptions) problems.push(`${key} allows plain HTTP`);

  if (!appDelegate.includes("isExcludedFromBackup = true")) {
    problems.push("The Documents directory is not excluded from iCloud backup");
  }
  if (![infoPlist.UIBackgroundModes].flat().includes("processing")) {
    problems.push('UIBackgroundModes lacks "processing", which the upload task needs');
  }
  if (infoPlist.UISupportedInterfaceOrientations?.join() !== "UIInterfaceOrientationPortrait") {
    problems.push("Tablets are not locked to upright portrait");
  }
  if (!infoPlist.CFBundleURLTypes?.some((type) => type.CFBundleURLSchemes.includes(URL_SCHEME))) {
    problems.push(`The URL scheme "${URL_SCHEME}" is not registered`);
  }
  return problems;
}

export function findAndroidProblems({ appManifest, libraryManifests }: NativeProject): string[] {
  const problems: string[] = [];
  const application = appManifest.manifest.application?.[0];

  const permissions = listMergedPermissions([appManifest, ...libraryManifests]).filter(
    (name) => !INSTALL_TIME_PERMISSIONS.includes(name),
  );
  if (permissions.join() !== CAMERA_PERMISSION) {
    problems.push(`Expected only the camera permission, found [${permissions.join(", ")}]`);
  }

  for (const attribute of [
    "android:usesCleartextTraffic",
    "android:allowBackup",
    "android:supportsRtl",
  ]) {
    if (application?.$[attribute] !== "false") problems.push(`${attribute} is not "false"`);
  }
  if (!application?.$["android:dataExtractionRules"]) {
    problems.push("android:dataExtractionRules is missing, so a device transfer copies the pages");
  }
  if (!JSON.stringify(appManifest).includes(RESTRICTED_RESIZABILITY)) {
    problems.push("Tablets are not locked to upright portrait");
  }

  const metricsService = application?.service?.find(
    ({ $ }) => $["android:name"] === METRICS_SERVICE,
  );
  if (!metricsService || !isRemoved(metricsService))
    problems.push("ML Kit's metrics sender is not removed");

  const intentData = (application?.activity ?? [])
    .flatMap((activity) => activity["intent-filter"] ?? [])
    .flatMap((filter) => filter.data ?? []);
  if (!intentData.some(({ $ }) => $["android:scheme"] === URL_SCHEME)) {
    problems.push(`The URL scheme "${URL_SCHEME}" is not registered`);
  }
  return problems;
}

function isRemoved(element: { $: object }): boolean {
  return "tools:node" in element.$ && element.$["tools:node"] === "remove";
}

function listMergedPermissions(manifests: AndroidManifest[]): string[] {
  const elements = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
  const removedNames = elements.filter(isRemoved).map(({ $ }) => $["android:name"]);
  const names = new Set(elements.map(({ $ }) => $["android:name"]));
  return [...names].filter((name) => !removedNames.includes(name));
}
