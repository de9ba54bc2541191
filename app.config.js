/** Adds to app.json what depends on the build's environment. */
module.exports = function extendConfig({ config }) {
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.ANDROID_PUSH_CONFIG_FILE },
    plugins: [...config.plugins, ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  };
};
