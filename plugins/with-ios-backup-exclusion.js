const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    return super.application(application, didFinishLaunchingWithOptions:';

const EXCLUSION = `    // Health records stay out of iCloud and computer backups.
    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var resourceValues = URLResourceValues()
    resourceValues.isExcludedFromBackup = true
    try? documentsUrl.setResourceValues(resourceValues)

`;

/**
 * Excludes the Documents directory, which holds the database and the images, from iOS backups.
 * Expo has no API for it.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(EXCLUSION)) return mod;
    if (!contents.includes(ANCHOR)) throw new Error(`AppDelegate.swift lacks "${ANCHOR.trim()}"`);
    mod.modResults.contents = contents.replace(ANCHOR, EXCLUSION + ANCHOR);
    return mod;
  });
