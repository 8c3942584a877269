const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// expo-sqlite keeps its files in Documents/SQLite, and no Expo module sets this attribute.
const EXCLUSION_SOURCE = `    do {
      var databaseDirectory = FileManager.default
        .urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent("SQLite", isDirectory: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Could not exclude the database from backups: %@", error.localizedDescription)
    }`;

/** Keeps the database out of iOS backups, which would restore expired messages and used keys. */
module.exports = function withDatabaseBackupExclusion(config) {
  return withAppDelegate(config, (delegateConfig) => {
    delegateConfig.modResults.contents = CodeGenerator.mergeContents({
      tag: 'database-backup-exclusion',
      src: delegateConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return delegateConfig;
  });
};
