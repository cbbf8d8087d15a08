import {transformAsync} from '@babel/core';
import {createLogger, defineConfig, type Plugin, type ProxyOptions} from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.jsx', '.mjs', '.js', '.json'];
const WEB_FIRST_EXTENSIONS = [
  ...EXTENSIONS.map(extension => `.web${extension}`),
  ...EXTENSIONS,
];

/** React Native packages publish JSX in .js files. */
const MODULE_TYPES = {'.js': 'jsx'} as const;

const WORKLET_PACKAGES =
  /react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet/;

/** Compiles worklets, as babel.config.js does for the phone. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {id: {include: /\.[jt]sx?$/, exclude: /\/\.vite\//}},
    async handler(code, filename) {
      const usesWorklets = filename.includes('/node_modules/')
        ? WORKLET_PACKAGES.test(filename) &&
          /worklet|useAnimated|useDerived/.test(code)
        : WORKLET_PACKAGES.test(code);
      if (!usesWorklets) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        retainLines: true,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['typescript', 'jsx'],
        },
        plugins: [['react-native-worklets/plugin', {disableSourceMaps: true}]],
      });
      return result?.code ? {code: result.code, map: null} : null;
    },
  },
};

/**
 * Puts the server on the preview's origin, so that requests carry the panel's
 * cookies and the payment page's URL can be read through its iframe.
 */
const serverProxy: ProxyOptions = {
  target: process.env.SERVER_URL,
  ws: true,
  // The app must see a dropped connection as a network error, not as a 502.
  configure: proxy =>
    proxy.on('error', (_error, request) => request.socket.destroy()),
};

/** Omits dropped connections, which every reload and the unreachable mode cause. */
const logger = createLogger('warn', {allowClearScreen: false});
const logError = logger.error;
logger.error = (message, options) => {
  if (!/proxy (socket )?error/.test(message)) {
    logError(message, options);
  }
};

export default defineConfig(({command}) => ({
  root: import.meta.dirname,
  appType: 'mpa',
  logLevel: 'warn',
  customLogger: logger,
  plugins: [workletsPlugin],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(command === 'serve'),
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: WEB_FIRST_EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      plugins: [workletsPlugin],
      resolve: {extensions: WEB_FIRST_EXTENSIONS},
    },
  },
  build: {
    chunkSizeWarningLimit: Infinity,
    // The minifier rewrites light-dark() so that it ignores a color scheme set by script.
    cssMinify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(
        page => `${import.meta.dirname}/${page}`,
      ),
      checks: {moduleLevelDirective: false, pluginTimings: false},
      moduleTypes: MODULE_TYPES,
    },
  },
  server: {
    proxy: {'^/(v1|checkout|dev|health|socket\\.io)\\b': serverProxy},
  },
}));
