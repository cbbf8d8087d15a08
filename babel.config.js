module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', {include: ['API_BASE_URL']}],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  // Jest runs CommonJS modules, where `import()` is unavailable.
  env: {test: {plugins: ['dynamic-import-node']}},
};
