const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PACKAGE_NAME = 'com.google.android.datatransport.runtime';
const COMPONENTS = [
  ['service', 'backends.TransportBackendDiscovery'],
  ['service', 'scheduling.jobscheduling.JobInfoSchedulerService'],
  ['receiver', 'scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
];

/** ML Kit has no setting that stops its usage metrics, so this removes their upload components. */
module.exports = function withoutAndroidUsageReporting(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const [tagName, className] of COMPONENTS) {
      const name = `${PACKAGE_NAME}.${className}`;
      const otherElements = (application[tagName] ?? []).filter(
        ({ $ }) => $['android:name'] !== name,
      );
      application[tagName] = [
        ...otherElements,
        { $: { 'android:name': name, 'tools:node': 'remove' } },
      ];
    }
    return modConfig;
  });
};
