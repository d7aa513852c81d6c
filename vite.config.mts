import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig, type Plugin} from 'vite';

// Libraries ship their own browser versions as .web files.
const extensions = [
  '.web.js',
  '.web.ts',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

const GESTURE_HANDLER = /react-native-gesture-handler\/.*\.js$/;
const OWN_SOURCE = /^(?!.*node_modules).*\.tsx?$/;

/** Swipes and animations need the same Babel step here as on a phone. */
const worklets = (...files: RegExp[]): Plugin => ({
  name: 'worklets',
  transform: {
    filter: {id: files, code: /worklet|react-native-reanimated/},
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? code, map: JSON.stringify(result?.map)};
    },
  },
});

export default defineConfig(({mode}) => ({
  root: 'dev',
  plugins: [react(), worklets(OWN_SOURCE, GESTURE_HANDLER)],
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    tsconfigPaths: true,
    extensions,
  },
  optimizeDeps: {
    entries: ['index.html'],
    rolldownOptions: {
      resolve: {extensions},
      plugins: [worklets(GESTURE_HANDLER)],
    },
  },
  server: {host: '127.0.0.1'},
  build: {
    outDir: '../build/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
  },
}));
