import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { getDataDirectory } from '../../src/infrastructure/device/data-directory';

jest.mock('expo-file-system', () => ({
  Paths: { document: 'Documents' },
  Directory: jest.fn((parent, name) => ({ parent, name, create() {} })),
}));

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const NODE_MODULES = path.join(REPOSITORY_ROOT, 'node_modules');

let projectRoot;

beforeAll(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'daymark-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectRoot, name), { recursive: true });
  }
  symlinkSync(NODE_MODULES, path.join(projectRoot, 'node_modules'), 'junction');
  runPrebuild();
}, 180_000);

afterAll(() => rmSync(projectRoot, { recursive: true }));

function runPrebuild() {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectRoot,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: 'pipe',
  });
}

function readProjectFile(relativePath) {
  return readFileSync(path.join(projectRoot, relativePath), 'utf8');
}

function readAndroidXml(relativePath) {
  return XML.parseXMLAsync(readProjectFile(`android/app/src/${relativePath}`));
}

/** Returns the string values of Info.plist by key, at any depth. */
function readInfoPlistStrings() {
  const matches = readProjectFile('ios/Daymark/Info.plist').matchAll(/<key>(.+)<\/key>\s*<string>(.*)<\/string>/g);
  return Object.fromEntries([...matches].map(([, key, value]) => [key, value]));
}

function readLibraryManifests() {
  const manifestPaths = readdirSync(NODE_MODULES, { recursive: true }).filter((filePath) =>
    /[\\/](main|release)[\\/]AndroidManifest\w*\.xml$/.test(filePath),
  );
  return Promise.all(
    manifestPaths.map((filePath) => XML.parseXMLAsync(readFileSync(path.join(NODE_MODULES, filePath), 'utf8'))),
  );
}

/** Applies the manifests in ascending priority, as the Android manifest merger does. */
function mergePermissions(manifests) {
  const names = new Set();
  for (const { $: attributes } of manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? [])) {
    const name = attributes['android:name'].replace('android.permission.', '');
    if (attributes['tools:node'] === 'remove') names.delete(name);
    else names.add(name);
  }
  return [...names].sort();
}

async function readAppManifests(buildType) {
  return [await readAndroidXml('main/AndroidManifest.xml'), await readAndroidXml(`${buildType}/AndroidManifest.xml`)];
}

describe('Android', () => {
  test('a release build has only the expected permissions, including those of libraries', async () => {
    const manifests = [...(await readLibraryManifests()), ...(await readAppManifests('release'))];

    expect(mergePermissions(manifests)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test.each(['debug', 'debugOptimized'])('a %s build keeps the INTERNET permission for Metro', async (buildType) => {
    expect(mergePermissions(await readAppManifests(buildType))).toContain('INTERNET');
  });

  test.each([
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('removes %s, which a Maven dependency declares', async (name) => {
    const { manifest } = await readAndroidXml('main/AndroidManifest.xml');

    expect(manifest['uses-permission']).toContainEqual({ $: { 'android:name': name, 'tools:node': 'remove' } });
  });

  test('turns backup off and uses the data extraction rules of the app', async () => {
    const { manifest } = await readAndroidXml('main/AndroidManifest.xml');

    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes every storage domain from %s', async (sectionName) => {
    const rules = await readAndroidXml('main/res/xml/data_extraction_rules.xml');

    const [section] = rules['data-extraction-rules'][sectionName];
    expect(Object.keys(section)).toEqual(['exclude']);
    expect(section.exclude.map(({ $ }) => `${$.domain}/${$.path}`).sort()).toEqual([
      'database/.',
      'device_database/.',
      'device_file/.',
      'device_root/.',
      'device_sharedpref/.',
      'external/.',
      'file/.',
      'root/.',
      'sharedpref/.',
    ]);
  });

  test('requires Android 10, from which the camera needs no storage permission', () => {
    expect(readProjectFile('android/gradle.properties')).toMatch(/^android\.minSdkVersion=29$/m);
  });
});

describe('iOS', () => {
  test('excludes the data directory from iCloud backup before React Native starts', () => {
    const { parent, name } = getDataDirectory();

    const [, launchCode] = /didFinishLaunchingWithOptions(.+?)ReactNativeDelegate\(\)/s.exec(
      readProjectFile('ios/Daymark/AppDelegate.swift'),
    );
    expect(parent).toBe('Documents');
    expect(launchCode).toContain(`dataDirectory = URL.documentsDirectory.appendingPathComponent("${name}"`);
    expect(launchCode).toMatch(/isExcludedFromBackup = true\s+try dataDirectory\.setResourceValues/);
  });

  test('has no entitlement, so no push notifications or iCloud', () => {
    expect(readProjectFile('ios/Daymark/Daymark.entitlements')).not.toContain('<key>');
  });

  test('has no background mode and does not share its documents with the Files app', () => {
    expect(readProjectFile('ios/Daymark/Info.plist')).not.toMatch(
      /UIBackgroundModes|UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace/,
    );
  });

  test('uses the scene lifecycle', () => {
    expect(readInfoPlistStrings().UISceneDelegateClassName).toBe('EXExpoAppSceneDelegate');
  });

  test('describes each permission in its own words, with none for the microphone or background location', () => {
    const entries = Object.entries(readInfoPlistStrings()).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(entries)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Daymark .*photograph a document/),
      NSFaceIDUsageDescription: expect.stringMatching(/^Daymark .*unlock/),
      // A build phase of expo-dev-launcher removes this text from release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Daymark .*fill in the country/),
      NSMotionUsageDescription: expect.stringMatching(/^Daymark never reads motion data/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Daymark .*photos you choose/),
    });
  });
});

test('keeps debug information out of the iOS release bundle', () => {
  expect(readProjectFile('ios/.xcode.env')).toMatch(/^export SOURCEMAP_FILE=".+\.map"$/m);
});
