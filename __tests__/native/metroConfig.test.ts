jest.mock('@react-native/metro-config', () => ({
  getDefaultConfig: () => ({
    resolver: {},
    transformer: {getTransformOptions: () => 'default options'},
  }),
  mergeConfig: (_defaultConfig, config) => config,
}));

function loadConfig(apiBaseUrl?: string) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', {
    ...process.env,
    API_BASE_URL: apiBaseUrl,
  });
  return require('../../metro.config');
}

afterEach(() => jest.restoreAllMocks());

it.each([undefined, 'http://api.example', 'api.example', 'https://'])(
  'refuses a release bundle with API_BASE_URL %p',
  apiBaseUrl => {
    const {transformer} = loadConfig(apiBaseUrl);
    expect(() => transformer.getTransformOptions([], {dev: false})).toThrow(
      'API_BASE_URL must be an https:// URL',
    );
  },
);

it.each([
  ['https://api.example', false],
  ['http://192.168.1.20:8000', true],
  [undefined, true],
])('accepts API_BASE_URL %p when dev is %s', (apiBaseUrl, dev) => {
  const {transformer} = loadConfig(apiBaseUrl);
  expect(transformer.getTransformOptions([], {dev})).toBe('default options');
});

it('does not reuse the cache of another API_BASE_URL', () => {
  expect(loadConfig('https://one.example').cacheVersion).not.toBe(
    loadConfig('https://two.example').cacheVersion,
  );
});
