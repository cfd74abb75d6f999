import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

// The configuration after every plugin has run. Gradle merges the libraries' manifests later.
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.dirname(__dirname),
      encoding: 'utf8',
      env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    },
  ),
);
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;

type ManifestElement = { $: Record<string, string> };

function listNames(elements: ManifestElement[], { isRemoved }: { isRemoved: boolean }) {
  return elements
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'])
    .sort();
}

describe('Android', () => {
  it('turns system backup off', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all storage from %s', async (section) => {
    const resourceName = path.basename(application.$['android:dataExtractionRules']);
    const rules = await XML.readXMLAsync({ path: path.join(__dirname, `${resourceName}.xml`) });

    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
    expect(rules['data-extraction-rules']).toMatchObject({
      [section]: [{ exclude: domains.map((domain) => ({ $: { domain, path: '.' } })) }],
    });
  });

  it('adds only the network, haptics and the storage access that the camera needs', () => {
    expect(listNames(manifest['uses-permission'], { isRemoved: false })).toEqual([
      'android.permission.INTERNET',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each([
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('stops libraries from adding %s', (permission) => {
    expect(listNames(manifest['uses-permission'], { isRemoved: true })).toContain(permission);
  });

  it('removes the components that upload ML Kit’s usage metrics', () => {
    expect(
      listNames([...application.service, ...application.receiver], { isRemoved: true }),
    ).toEqual([
      'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver',
      'com.google.android.datatransport.runtime.scheduling.jobscheduling.JobInfoSchedulerService',
    ]);
  });

  it('has no Firebase project', () => {
    expect(config.android).not.toHaveProperty('googleServicesFile');
  });
});

describe('iOS', () => {
  it('asks only for the camera, photos and the development client’s local network', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])(
    'says in %s that images stay on the device',
    (key) => {
      expect(infoPlist[key]).toContain('stay on this device');
    },
  );

  it('has no push entitlement', () => {
    expect(entitlements).not.toHaveProperty('aps-environment');
  });

  it('is entitled to its own iCloud container', () => {
    expect(entitlements).toMatchObject({
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.ubiquity-container-identifiers': [
        `iCloud.${config.ios.bundleIdentifier}`,
      ],
    });
  });

  it('declares no tracking and no collected data', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});
