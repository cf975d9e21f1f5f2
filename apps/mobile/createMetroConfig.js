const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

/** Shared by the phone and dev entries, so that both bundle the app in the same way. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Inline requires evaluate a module on first use, which keeps charts, the calendar and the
  // importer out of start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return withUniwindConfig(config, { cssEntryFile: './global.css' });
}

module.exports = { createMetroConfig };
