const fs = require('node:fs');
const path = require('node:path');

const { withXcodeProject } = require('expo/config-plugins');

const TARGET = 'expo-sharing-extension';
// With its folder, since the project keeps one entry for each path and the app has a file of this name too.
const FILE = `${TARGET}/PrivacyInfo.xcprivacy`;

// The extension hands the list of shared files to the app through the App Group's defaults: reason 1C8F.1.
const MANIFEST = `<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE plist PUBLIC "-//Apple//DTD PLIST 1.0//EN" "http://www.apple.com/DTDs/PropertyList-1.0.dtd">
<plist version="1.0">
<dict>
  <key>NSPrivacyTracking</key><false/>
  <key>NSPrivacyCollectedDataTypes</key><array/>
  <key>NSPrivacyAccessedAPITypes</key>
  <array>
    <dict>
      <key>NSPrivacyAccessedAPIType</key><string>NSPrivacyAccessedAPICategoryUserDefaults</string>
      <key>NSPrivacyAccessedAPITypeReasons</key><array><string>1C8F.1</string></array>
    </dict>
  </array>
</dict>
</plist>
`;

function addResource(project, target) {
  const phases = project.hash.project.objects.PBXResourcesBuildPhase;
  const resources = target.buildPhases.map(({ value }) => phases[value]).find(Boolean);
  const file = {
    uuid: project.generateUuid(),
    fileRef: project.generateUuid(),
    basename: path.basename(FILE),
    path: FILE,
    group: 'Resources',
    sourceTree: 'SOURCE_ROOT',
    lastKnownFileType: 'text.xml',
    fileEncoding: 4,
    explicitFileType: 'text.xml',
    includeInIndex: 0,
  };
  project.addToPbxFileReferenceSection(file);
  project.addToPbxBuildFileSection(file);
  project.pbxGroupByName(TARGET).children.push({ value: file.fileRef, comment: file.basename });
  resources.files.push({ value: file.uuid, comment: `${file.basename} in Resources` });
}

/** The App Store wants a privacy manifest in each executable. List this before expo-sharing, so it runs after. */
module.exports = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const target = Object.values(project.pbxNativeTargetSection()).find(({ name }) => name?.includes(TARGET));
    if (!target) throw new Error('The share extension is missing, so it has no privacy manifest.');
    fs.writeFileSync(path.join(mod.modRequest.platformProjectRoot, FILE), MANIFEST);
    if (!project.hasFile(FILE)) addResource(project, target);
    return mod;
  });
