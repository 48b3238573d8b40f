const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// The Documents directory holds the pages and the SQLite database. The attribute covers everything
// below it, and is set at every launch because a restore or an update can reset it.
const EXCLUSION_SOURCE = `    do {
      var documentsUrl = try FileManager.default.url(
        for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try documentsUrl.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude Documents from backup: %@", error.localizedDescription)
    }`;

/** Keeps pages out of iCloud backups. expo-file-system has no API for this attribute. */
module.exports = function withBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    // Throws if the anchor is missing, so a changed template fails the build.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: "sheaf-backup-exclusion",
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: "//",
    }).contents;
    return modConfig;
  });
};
