const {env} = require('node:process');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const apiBaseUrl = env.API_BASE_URL ?? '';
const defaultConfig = getDefaultConfig(__dirname);

function assertHttpsApiBaseUrl() {
  if (!apiBaseUrl.startsWith('https://') || !URL.canParse(apiBaseUrl)) {
    throw new Error(
      `API_BASE_URL must be an https:// URL in a release build, but it is "${apiBaseUrl}".`,
    );
  }
}

module.exports = mergeConfig(defaultConfig, {
  // Babel inlines API_BASE_URL, so a cached transform is valid for one value only.
  cacheVersion: `API_BASE_URL=${apiBaseUrl}`,
  transformer: {
    // Metro passes `dev` to this callback before it transforms any file.
    getTransformOptions(entryFiles, options, getDependencies) {
      if (!options.dev) {
        assertHttpsApiBaseUrl();
      }
      return defaultConfig.transformer.getTransformOptions(
        entryFiles,
        options,
        getDependencies,
      );
    },
  },
  resolver: {
    // Metro would otherwise crawl and watch the Python environment and the model files.
    blockList: [
      defaultConfig.resolver.blockList,
      /[\\/]server[\\/](\.venv|models)[\\/]/,
    ],
  },
});
