import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { dependencies } from '../../package.json';

const ROOT = path.resolve(__dirname, '../..');
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST_PATH = 'ios/Evenbill/Info.plist';

let projectDirectory: string;

// `expo config --type introspect` differs from the files that are built, so this runs prebuild.
beforeAll(() => {
  projectDirectory = fs.mkdtempSync(path.join(tmpdir(), 'evenbill-prebuild-'));
  fs.copyFileSync(path.join(ROOT, 'package.json'), path.join(projectDirectory, 'package.json'));
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  fs.writeFileSync(
    path.join(projectDirectory, 'app.config.js'),
    `module.exports = require(${JSON.stringify(path.join(ROOT, 'app.config.js'))});`,
  );
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => fs.rmSync(projectDirectory, { recursive: true }));

function readProjectFile(relativePath: string): string {
  return fs.readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function listMatches(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), ([, group]) => group!);
}

/** Gradle merges the manifest of each library into the app's, minus what the app removes. */
function listAndroidPermissions(): string[] {
  const manifests = Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((relativePath) => fs.existsSync(path.join(projectDirectory, relativePath)));
  const requested = listMatches(
    [MANIFEST_PATH, ...manifests].map(readProjectFile).join(''),
    /<uses-permission\s+android:name="([^"]+)"/g,
  );
  const removed = listMatches(
    readProjectFile(MANIFEST_PATH),
    /android:name="([^"]+)" tools:node="remove"/g,
  );
  return [...new Set(requested)]
    .filter((name) => !removed.includes(name))
    .map((name) => name.replace('android.permission.', ''))
    .sort();
}

describe('Android', () => {
  test('requests only the needed permissions', () => {
    expect(listAndroidPermissions()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      // expo-screen-capture registers a callback at launch, which throws without this permission.
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('turns cloud backup off', () => {
    expect(readProjectFile(MANIFEST_PATH)).toContain('android:allowBackup="false"');
  });

  test('forbids cleartext traffic', () => {
    expect(readProjectFile(MANIFEST_PATH)).toContain('android:usesCleartextTraffic="false"');
  });

  test.each(['firebase_messaging_auto_init_enabled', 'expo.modules.updates.ENABLED'])(
    'sets %s to false',
    (name) => {
      expect(readProjectFile(MANIFEST_PATH)).toContain(`"${name}" android:value="false"`);
    },
  );

  test.each(['barcode', 'document'])('leaves out the camera’s %s scanner', (scanner) => {
    expect(readProjectFile('android/gradle.properties')).toContain(
      `expo.camera.${scanner}-scanner-enabled=false`,
    );
  });
});

describe('iOS', () => {
  test('has a usage text of its own for each needed permission, and for no other', () => {
    const entries = readProjectFile(INFO_PLIST_PATH).matchAll(
      /<key>NS(\w+)UsageDescription<\/key>\s*<string>([^<]*)/g,
    );
    expect(Object.fromEntries(Array.from(entries, ([, name, text]) => [name, text]))).toEqual({
      Camera: expect.stringMatching(/^Evenbill .* camera/),
      FaceID: expect.stringMatching(/^Evenbill .* Face ID/),
      PhotoLibrary: expect.stringMatching(/^Evenbill .* photos/),
      LocalNetwork: expect.stringMatching(/^Expo Dev Launcher/),
    });
  });

  test('strips the dev launcher’s local network permission from a release build', () => {
    expect(readProjectFile('ios/Evenbill.xcodeproj/project.pbxproj')).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
  });

  test('does not expose its files to the Files app or a computer', () => {
    expect(readProjectFile(INFO_PLIST_PATH)).not.toMatch(
      /UIFileSharingEnabled|LSSupportsOpeningDocumentsInPlace|UISupportsDocumentBrowser/,
    );
  });

  test('forbids cleartext traffic, with no exception', () => {
    expect(readProjectFile(INFO_PLIST_PATH)).toMatch(
      /NSAppTransportSecurity<\/key>\s*<dict>\s*<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>\s*<\/dict>/,
    );
  });

  test('has no entitlement, so no push token and no iCloud container', () => {
    expect(readProjectFile('ios/Evenbill/Evenbill.entitlements')).not.toContain('<key>');
  });

  test('excludes the records from backups at launch', () => {
    expect(readProjectFile('ios/Evenbill/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^}]*isExcludedFromBackup = true/,
    );
  });
});
