// Extends app.json with the settings that are specific to a deployment.
module.exports = ({ config }) => {
  // The plugin uploads source maps, and fails a release build that has no Sentry credentials.
  const sentryPlugins = process.env.EXPO_PUBLIC_SENTRY_DSN
    ? [
        [
          '@sentry/react-native/expo',
          {
            url: process.env.SENTRY_URL,
            organization: process.env.SENTRY_ORG,
            project: process.env.SENTRY_PROJECT,
          },
        ],
      ]
    : [];
  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
    plugins: [...config.plugins, ...sentryPlugins],
  };
};
