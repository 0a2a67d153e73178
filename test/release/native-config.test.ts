import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import withBackupExclusion from '../../plugins/with-backup-exclusion';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  })
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

function getAndroidPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].split('.').at(-1))
    .sort();
}

describe('Android', () => {
  it('declares only the permissions that features need', () => {
    expect(getAndroidPermissions({ isRemoved: false })).toEqual([
      'BILLING',
      'INTERNET',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  it("removes the advertising, storage and overlay permissions from libraries' manifests", () => {
    expect(getAndroidPermissions({ isRemoved: true })).toEqual([
      'AD_ID',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('requires the API level at which the camera works without storage access', () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'android.minSdkVersion', value: '29' })
    );
  });

  it('stays out of cloud backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });
});

describe('iOS', () => {
  const permissionKeys = Object.keys(ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription')
  );

  it('has no tracking, location or Face ID permission', () => {
    expect(permissionKeys.filter((key) => /Tracking|Location|FaceID/.test(key))).toEqual([]);
  });

  it.each(['en', 'es', 'zh-Hans'])('has every permission text in %s', (locale) => {
    const texts = JSON.parse(readFileSync(config.locales[locale], 'utf8')).ios;

    expect(Object.keys(texts).sort()).toEqual([...permissionKeys].sort());
  });

  it('declares no tracking in the privacy manifest', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  it('refuses unencrypted connections to the internet', () => {
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('applies the backup exclusion plugin', () => {
    expect(config.plugins).toContain('./plugins/with-backup-exclusion');
  });

  it("excludes Documents from backups in the template's AppDelegate", async () => {
    const contents = execFileSync(
      'tar',
      ['-xzOf', 'node_modules/expo/template.tgz', 'package/ios/HelloWorld/AppDelegate.swift'],
      { encoding: 'utf8' }
    );
    const { mods } = withBackupExclusion({});

    const { modResults } = await mods.ios.appDelegate({ modRequest: {}, modResults: { contents } });

    expect(modResults.contents).toContain('isExcludedFromBackup = true');
  });
});

it('has no sitemap route', () => {
  expect(config.extra.router.sitemap).toBe(false);
});

it('fetches no updates', () => {
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
});
