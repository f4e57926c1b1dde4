import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} from 'expo/config-plugins';

// A build type's manifest takes priority over the main one and those of libraries. Debug builds keep the permission,
// which they need to reach Metro.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

const BACKUP_EXCLUSIONS = ['root', 'file', 'database', 'sharedpref']
  .flatMap((domain) => [domain, `device_${domain}`])
  .concat('external')
  .map((domain) => `    <exclude domain="${domain}" path="."/>`)
  .join('\n');

// From Android 12, allowBackup="false" does not stop a transfer between devices.
const DATA_EXTRACTION_RULES = `<data-extraction-rules>
  <cloud-backup>
${BACKUP_EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${BACKUP_EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

// The directory is the one that getDataDirectory returns. File operations can reset the flag, so each launch sets it.
const BACKUP_EXCLUSION_SWIFT = `    do {
      var dataDirectory = URL.documentsDirectory.appendingPathComponent("journal", isDirectory: true)
      try FileManager.default.createDirectory(at: dataDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try dataDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to exclude the data directory from backup: %@", error.localizedDescription)
    }`;

const withAndroidSourceFile: ConfigPlugin<{ relativePath: string; contents: string }> = (config, file) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', file.relativePath);
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, file.contents);
      return modConfig;
    },
  ]);

const withDataExtractionRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });

const withIosBackupExclusion: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    // mergeContents throws when the anchor is missing, so a changed template fails the build.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: BACKUP_EXCLUSION_SWIFT,
      tag: 'backup-exclusion',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });

const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

/**
 * Keeps the journal on the device: no network in Android release builds, no system backup, and no push entitlement.
 * It must be listed first in app.json. Mods run in reverse order, and expo-notifications adds the entitlement.
 */
const withOfflineJournal: ConfigPlugin = (config) =>
  withPlugins(config, [
    [withAndroidSourceFile, { relativePath: 'release/AndroidManifest.xml', contents: RELEASE_MANIFEST }],
    [
      withAndroidSourceFile,
      { relativePath: 'main/res/xml/data_extraction_rules.xml', contents: DATA_EXTRACTION_RULES },
    ],
    withDataExtractionRulesAttribute,
    withIosBackupExclusion,
    withoutPushEntitlement,
  ]);

export default withOfflineJournal;
