const fs = require('node:fs');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

const ANDROID_FILES = {
  // Only the release loses the permission, since a debug build loads its code over the network.
  'app/src/release/AndroidManifest.xml': `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`,
  // From Android 12, `allowBackup` alone no longer stops a transfer to another phone.
  'app/src/main/res/xml/data_extraction_rules.xml': `<data-extraction-rules>
  <cloud-backup><exclude domain="file" path="."/></cloud-backup>
  <device-transfer><exclude domain="file" path="."/></device-transfer>
</data-extraction-rules>
`,
};

function withAndroidFiles(config) {
  return withDangerousMod(config, [
    'android',
    (mod) => {
      for (const [name, content] of Object.entries(ANDROID_FILES)) {
        const file = path.join(mod.modRequest.platformProjectRoot, name);
        fs.mkdirSync(path.dirname(file), { recursive: true });
        fs.writeFileSync(file, content);
      }
      return mod;
    },
  ]);
}

function withExtractionRules(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return mod;
  });
}

/** The camera's document scanner would bring in Google's ML Kit, which reports home. */
function withoutDocumentScanner(config) {
  return withGradleProperties(config, (mod) => {
    const key = 'expo.camera.document-scanner-enabled';
    mod.modResults = mod.modResults.filter((entry) => entry.key !== key);
    mod.modResults.push({ type: 'property', key, value: 'false' });
    return mod;
  });
}

/** Closes the ways by which Android could take the app's data off the phone. */
module.exports = (config) =>
  withPlugins(config, [withAndroidFiles, withExtractionRules, withoutDocumentScanner]);
