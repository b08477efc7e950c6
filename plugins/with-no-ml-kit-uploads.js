const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

/** Without the discovery service the library finds no backend, and drops each event unsent. */
const COMPONENTS_BY_TAG = {
  service: [
    'backends.TransportBackendDiscovery',
    'scheduling.jobscheduling.JobInfoSchedulerService',
  ],
  receiver: ['scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
};

/**
 * expo-camera scans with ML Kit, which uploads usage metrics and has no switch for it. This tells
 * Gradle's manifest merger to remove the components of its uploader.
 */
module.exports = function withNoMlKitUploads(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const [tag, components] of Object.entries(COMPONENTS_BY_TAG)) {
      const names = components.map((component) => `${TRANSPORT_PACKAGE}.${component}`);
      application[tag] = [
        // A prebuild without --clean passes the manifest that the previous one wrote.
        ...(application[tag] ?? []).filter((element) => !names.includes(element.$['android:name'])),
        ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ];
    }
    return modConfig;
  });
};
