// Generates the Android and iOS projects in a copy, which needs no SDK, and reads what came out.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import configPlugins from 'expo/config-plugins.js';
import { startCommand } from '../../scripts/startCommand.mjs';
import { EXPO_ENV, ROOT } from '../../scripts/tools.mjs';

const copy = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
const read = (...parts) => readFileSync(path.join(copy, ...parts), 'utf8');
const MANIFEST = 'src/main/AndroidManifest.xml';

before(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(path.join(ROOT, name), path.join(copy, name), { recursive: true });
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'));
  const args = [
    'expo',
    'prebuild',
    '--no-install',
    '--template',
    path.join(ROOT, 'node_modules/expo/template.tgz'),
  ];
  execFileSync('npx', args, { cwd: copy, env: { ...process.env, ...EXPO_ENV, CI: '1' }, encoding: 'utf8' });
});
after(() => rmSync(copy, { recursive: true }));

test('Android keeps everything out of backups and transfers, and has room for the records', () => {
  assert.match(read('android/app', MANIFEST), /android:allowBackup="false"/);
  assert.match(read('android/app', MANIFEST), /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml');
  for (const route of ['cloud-backup', 'device-transfer'])
    assert.match(rules, new RegExp(`<${route}>.*domain="file".*domain="database".*</${route}>`, 's'));
  assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
});

test('Android asks only for permissions that the app uses, those of its libraries included', () => {
  const libraries = readdirSync(path.join(copy, 'node_modules'), { withFileTypes: true })
    .flatMap(({ name }) =>
      name.startsWith('@')
        ? readdirSync(path.join(copy, 'node_modules', name)).map((inner) => `${name}/${inner}`)
        : name,
    )
    .map((name) => `node_modules/${name}/android`);
  const tags = ['android/app', ...libraries]
    .filter((folder) => existsSync(path.join(copy, folder, MANIFEST)))
    .flatMap((folder) => read(folder, MANIFEST).match(/<uses-permission[^>]*>/g) ?? []);
  const nameIn = (tag) => /permission\.(\w+)/.exec(tag)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameIn);
  const asked = [...new Set(tags.map(nameIn))].filter((name) => !removed.includes(name));
  assert.deepEqual(asked.sort(), ['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET', 'WRITE_EXTERNAL_STORAGE']);
});

test('iOS keeps the private folder out of iCloud, and asks only for the camera and photos', () => {
  assert.match(
    read('ios/DisputeWorkspace/AppDelegate.swift'),
    /"private".*isExcludedFromBackup = true.*setResourceValues/s,
  );
  const plist = read('ios/DisputeWorkspace/Info.plist');
  assert.deepEqual(plist.match(/NS\w+UsageDescription/g).sort(), [
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  assert.doesNotMatch(plist, /UIFileSharingEnabled|UIBackgroundModes|RCTAsyncStorageExcludeFromBackup/);
});

test('both platforms take PDFs and images from the share sheet, and neither takes links', () => {
  const manifest = read('android/app', MANIFEST);
  assert.match(manifest, /action\.SEND".*action\.SEND_MULTIPLE"/s);
  assert.deepEqual(new Set(manifest.match(/(?<=mimeType=")[^"]+/g)), new Set(['application/pdf', 'image/*']));
  assert.deepEqual(
    read('ios/expo-sharing-extension/Info.plist')
      .match(/(?<=ActivationSupports)\w+/g)
      .sort(),
    ['FileWithMaxCount', 'ImageWithMaxCount'],
  );
});

test('iOS starts in a scene, as builds made with Xcode 27 must', () => {
  assert.match(read('ios/DisputeWorkspace/Info.plist'), /UIApplicationSceneManifest.*SceneDelegate/s);
});

test('Android forgets an old share before the library reads it, when the app is reopened', () => {
  assert.match(
    read('android/app/src/main/java/app/disputeworkspace/mobile/MainActivity.kt'),
    /savedInstanceState != null.*LAUNCHED_FROM_HISTORY.*ACTION_SEND.*= \S+ACTION_MAIN.*super\.onCreate/s,
  );
});

test('neither platform mirrors the English layout', () => {
  assert.match(read('android/app/src/main/res/values/strings.xml'), /supportsRTL"[^>]*>false</);
  assert.match(read('ios/DisputeWorkspace/Info.plist'), /supportsRTL<\/key>\s*<false/);
});

test('the stores find build numbers, an encryption declaration and a privacy manifest in each executable', () => {
  const { ios, android } = JSON.parse(read('app.json')).expo;
  assert.match(read('android/app/build.gradle'), new RegExp(`versionCode ${android.versionCode}\\b`));
  const plist = read('ios/DisputeWorkspace/Info.plist');
  assert.match(plist, new RegExp(`CFBundleVersion</key>\\s*<string>${ios.buildNumber}<`));
  assert.match(plist, /ITSAppUsesNonExemptEncryption<\/key>\s*<false/);

  const { objects } = configPlugins.IOSConfig.XcodeUtils.getPbxproj(copy).hash.project;
  const manifestsOf = ({ buildPhases }) =>
    buildPhases
      .flatMap(({ value }) => objects.PBXResourcesBuildPhase[value]?.files ?? [])
      .map(({ value }) =>
        objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path.replaceAll('"', ''),
      )
      .filter((file) => file.endsWith('.xcprivacy'));
  const manifests = Object.values(objects.PBXNativeTarget)
    .filter(({ isa }) => isa)
    .map(manifestsOf);
  assert.deepEqual(manifests, [
    ['DisputeWorkspace/PrivacyInfo.xcprivacy'],
    ['expo-sharing-extension/PrivacyInfo.xcprivacy'],
  ]);
  for (const [file] of manifests) assert.match(read('ios', file), /UserDefaults.*1C8F\.1/s);
});

test('the server is offline and on this computer alone, unless it is started for a phone', () => {
  const modeOf = (phone) => {
    const { args, env } = startCommand({ port: '8081', phone });
    return [args.at(-1), { ...EXPO_ENV, ...env }.EXPO_OFFLINE];
  };
  assert.deepEqual(
    [modeOf(false), modeOf(true)],
    [
      ['--localhost', '1'],
      ['--lan', '0'],
    ],
  );
});
