const fs = require('node:fs');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

// AsyncStorage stops at 6 MB on Android unless told otherwise, which a long history passes.
const ANDROID_STORE_MB = 256;

const EXCLUDE_EVERYTHING = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_EVERYTHING}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_EVERYTHING}
  </device-transfer>
</data-extraction-rules>
`;

// The folder's name is the one that device/fileEntries.js writes to.
const EXCLUDE_FROM_ICLOUD = `    var privateFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("private", isDirectory: true)
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: privateFolder, withIntermediateDirectories: true)
    try? privateFolder.setResourceValues(noBackup)

`;
const LAUNCH_LINE = '    let delegate = ReactNativeDelegate()';

// allowBackup=false alone does not stop phone-to-phone transfer on Android 12 and later.
const withRulesInManifest = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });

const withRulesFile = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      fs.mkdirSync(folder, { recursive: true });
      fs.writeFileSync(path.join(folder, 'data_extraction_rules.xml'), EXTRACTION_RULES);
      return mod;
    },
  ]);

const withRoomForRecords = (config) =>
  withGradleProperties(config, (mod) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = mod.modResults.filter((entry) => entry.key !== key);
    mod.modResults = [...others, { type: 'property', key, value: String(ANDROID_STORE_MB) }];
    return mod;
  });

const withFilesOutOfICloud = (config) =>
  withAppDelegate(config, (mod) => {
    const source = mod.modResults.contents.replace(EXCLUDE_FROM_ICLOUD, '');
    if (!source.includes(LAUNCH_LINE)) {
      throw new Error('AppDelegate.swift has changed shape, so evidence would be backed up to iCloud.');
    }
    mod.modResults.contents = source.replace(LAUNCH_LINE, EXCLUDE_FROM_ICLOUD + LAUNCH_LINE);
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [withRulesInManifest, withRulesFile, withRoomForRecords, withFilesOutOfICloud]);
