import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { build, preview, type InlineConfig, type Plugin } from 'vite';

const USES_WORKLETS =
  /node_modules\/(@gorhom\/bottom-sheet|react-native-(gesture-handler|reanimated|worklets))\/.+\.js$/;

const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: USES_WORKLETS,
      code: /worklet|useAnimated|useDerivedValue|Gesture\./,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  },
};

const extensions = ['.tsx', '.ts', '.mjs', '.js'];

/** `name` keeps one build apart from another, so that tests can run beside `npm run dev`. */
const configFor = (name: string): InlineConfig => ({
  configFile: false,
  root: fileURLToPath(new URL('.', import.meta.url)),
  logLevel: 'error',
  plugins: [worklets],
  define: { global: 'globalThis', __DEV__: 'false' },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: [
      ...extensions.map(extension => `.web${extension}`),
      ...extensions,
      '.json',
    ],
  },
  build: {
    outDir: `../../artifacts/${name}`,
    emptyOutDir: true,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
});

/** Builds the app for the browser. With `watch`, it builds again whenever a file changes. */
export async function buildWeb(name: string, watch = false) {
  const config = configFor(name);
  const result = await build({
    ...config,
    build: { ...config.build, watch: watch ? {} : null },
  });
  if ('on' in result) {
    await new Promise<void>(resolve =>
      result.on('event', event =>
        event.code === 'END' ? resolve() : undefined,
      ),
    );
  }
}

/** Serves a build, with the API under /api. Port 0 takes any free one. */
export async function serveWeb(name: string, apiUrl: string, port: number) {
  const server = await preview({
    ...configFor(name),
    preview: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      proxy: {
        '/api': { target: apiUrl, rewrite: path => path.slice('/api'.length) },
      },
    },
  });
  return { url: server.resolvedUrls!.local[0], close: () => server.close() };
}
