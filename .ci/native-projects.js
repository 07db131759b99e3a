// Generates both native projects in a copy of the app, which needs no SDK, and checks its privacy.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { test } = require('node:test');
const plist = require('plist');

const copy = process.argv[2];
const npx = (args, cwd) => execFileSync('npx', args, { cwd, encoding: 'utf8' });
const read = (file) => fs.readFileSync(path.join(copy, file), 'utf8');
const linked = (platform) =>
  JSON.parse(npx(['expo-modules-autolinking', 'resolve', '-p', platform, '--json']));

for (const entry of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
  fs.cpSync(entry, path.join(copy, entry), { recursive: true });
}
fs.symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'));
npx(['expo', 'prebuild', '--no-install'], copy);

const manifest = read('android/app/src/main/AndroidManifest.xml');
const releaseManifest = read('android/app/src/release/AndroidManifest.xml');

const USED_PERMISSIONS = {
  ACCESS_NETWORK_STATE: 'Monitor',
  CAMERA: 'the camera tests',
  MODIFY_AUDIO_SETTINGS: 'the speaker and buttons tests',
  READ_EXTERNAL_STORAGE: 'the photo scan, up to Android 12',
  READ_MEDIA_IMAGES: 'the photo scan',
  READ_MEDIA_VIDEO: 'the photo scan',
  READ_MEDIA_VISUAL_USER_SELECTED: 'the photo scan with limited access',
  RECORD_AUDIO: 'the microphone test',
  VIBRATE: 'the vibration test',
};

function libraryManifests() {
  const { dependencies } = JSON.parse(
    npx(['expo-modules-autolinking', 'react-native-config', '-p', 'android', '--json']),
  );
  const folders = [
    ...linked('android').modules.flatMap(({ projects }) =>
      projects.map(({ sourceDir }) => sourceDir),
    ),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
  ];
  return folders
    .map((folder) => path.join(folder, 'src/main/AndroidManifest.xml'))
    .filter(fs.existsSync)
    .map((file) => fs.readFileSync(file, 'utf8'));
}

/** What Gradle's merge would leave: all that any manifest asks for, less what the app removes. */
function releasePermissions() {
  const tags = [manifest, releaseManifest, ...libraryManifests()]
    .join()
    .match(/<uses-permission[^>]*>/g);
  const nameOf = (tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  return [...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name)).sort();
}

test('the Android release has only the permissions that a feature uses, so not INTERNET', () => {
  assert.deepEqual(releasePermissions(), Object.keys(USED_PERMISSIONS));
});

test('Android backs up and transfers none of the app’s data', () => {
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  assert.match(
    read('android/app/src/main/res/xml/data_extraction_rules.xml'),
    /<device-transfer><exclude/,
  );
});

test('the camera is built from source, without ML Kit', () => {
  const properties = read('android/gradle.properties');
  assert.match(properties, /^expo\.camera\.barcode-scanner-enabled=false$/m);
  assert.match(properties, /^expo\.camera\.document-scanner-enabled=false$/m);
  assert.deepEqual(linked('android').configuration.buildFromSource, ['expo-camera']);
});

test('iOS has only the prompts that a feature needs, each with a reason of our own', () => {
  const info = plist.parse(read('ios/Cellgauge/Info.plist'));
  const prompts = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
  assert.deepEqual(prompts.map(([key]) => key).sort(), [
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const [, reason] of prompts) assert.match(reason, /^Cellgauge .{40,}/);
});

test('the iOS privacy manifest declares no tracking, no collection and its API reasons', () => {
  const privacy = plist.parse(read('ios/Cellgauge/PrivacyInfo.xcprivacy'));
  assert.equal(privacy.NSPrivacyTracking, false);
  assert.deepEqual(privacy.NSPrivacyCollectedDataTypes, []);
  assert.equal(privacy.NSPrivacyAccessedAPITypes.length, 4);
});

for (const platform of ['apple', 'android']) {
  test(`autolinking finds every local module for ${platform}`, () => {
    const found = linked(platform).modules.map(({ packageName }) => packageName);
    assert.deepEqual(
      fs.readdirSync('modules').filter((name) => !found.includes(name)),
      [],
    );
  });
}
