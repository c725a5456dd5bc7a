const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Adds the debug id that matches a crash report to its source map, and omits Sentry's web replay.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// A module is evaluated at its first use, so start-up skips the calendar, chart and ZIP libraries.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
