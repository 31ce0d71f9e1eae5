// Checks the Info.plist, entitlements and manifest that Expo's plugins generate. It needs no SDK.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { describe, it } from 'node:test';

const config = JSON.parse(execSync('npx expo config --type introspect --json'));
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

const listUsageKeys = (texts) =>
  Object.keys(texts)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort();

/** Gradle merges these into the app's manifest. Those of Maven dependencies are out of reach. */
function listLibraryPermissions() {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

function listMergedPermissions() {
  const entries = manifest['uses-permission'].map((element) => element.$);
  const names = new Set([
    ...entries.map((entry) => entry['android:name']),
    ...listLibraryPermissions(),
  ]);
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
  }
  return [...names].sort();
}

describe('iOS', () => {
  it('has a usage description for each protected API that it links', () => {
    assert.deepEqual(listUsageKeys(infoPlist), [
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
      'NSRemindersFullAccessUsageDescription',
      'NSRemindersUsageDescription',
    ]);
  });

  it("has the Portuguese descriptions in place of the libraries' defaults", () => {
    for (const key of listUsageKeys(infoPlist)) {
      assert.equal(infoPlist[key], config.locales['pt-BR'].ios[key]);
    }
  });

  it('has each description in English', () => {
    assert.deepEqual(listUsageKeys(config.locales.en.ios), listUsageKeys(infoPlist));
  });

  it('requests approximate location', () => {
    assert.equal(infoPlist.NSLocationDefaultAccuracyReduced, true);
  });

  it('has no entitlement', () => {
    assert.deepEqual(entitlements, {});
  });

  it('has no background mode', () => {
    assert.equal(infoPlist.UIBackgroundModes, undefined);
  });

  it('requires TLS outside the local network', () => {
    assert.equal(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  });
});

describe('Android', () => {
  const application = manifest.application[0].$;

  it('has only the permissions that the app needs', () => {
    assert.deepEqual(listMergedPermissions(), [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ]);
  });

  it('is excluded from backups', () => {
    assert.equal(application['android:allowBackup'], 'false');
  });

  it('requires TLS', () => {
    assert.notEqual(application['android:usesCleartextTraffic'], 'true');
  });

  // Introspection does not cover build.gradle.
  it('has the plugin that replaces the debug key', () => {
    assert.ok(config.plugins.includes('./plugins/withReleaseSigning.ts'));
  });
});

it('has the same build number on both platforms', () => {
  assert.equal(infoPlist.CFBundleVersion, String(config.android.versionCode));
});
