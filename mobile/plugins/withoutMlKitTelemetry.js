const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const BACKEND_DISCOVERY_SERVICE =
  'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

function removeBackendDiscovery(config) {
  const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const otherServices = (application.service ?? []).filter(
    (service) => service.$['android:name'] !== BACKEND_DISCOVERY_SERVICE,
  );
  application.service = [
    ...otherServices,
    { $: { 'android:name': BACKEND_DISCOVERY_SERVICE, 'tools:node': 'remove' } },
  ];
  return config;
}

/**
 * On Android, expo-camera scans with ML Kit, which uploads usage metrics to Google and has no
 * setting to disable that. Its uploader looks up the backend in this manifest entry.
 */
module.exports = function withoutMlKitTelemetry(config) {
  return withAndroidManifest(config, removeBackendDiscovery);
};
