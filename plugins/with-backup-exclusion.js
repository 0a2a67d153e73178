const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH_RETURN =
  '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

const EXCLUSION_CODE = `    // Documents holds the chat history and photos, which stay out of iCloud backups.
    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(backupValues)

`;

/** Marks the Documents directory as excluded from backup at each iOS launch. */
module.exports = function withBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(LAUNCH_RETURN)) {
      throw new Error(`AppDelegate.swift does not contain "${LAUNCH_RETURN.trim()}"`);
    }
    if (!contents.includes(EXCLUSION_CODE)) {
      modConfig.modResults.contents = contents.replace(
        LAUNCH_RETURN,
        EXCLUSION_CODE + LAUNCH_RETURN
      );
    }
    return modConfig;
  });
};
