import path from 'node:path';
import {transformAsync} from '@babel/core';
import type {InlineConfig, Plugin} from 'vite';

const PROJECT_ROOT = path.resolve(__dirname, '../..');

// The .web files that these resolve belong to libraries. The app has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Libraries that ship Flow, JSX or worklets without compiling them. */
const UNCOMPILED_LIBRARIES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|reorderable-list|keyboard-controller)|@gorhom\/bottom-sheet|@react-native\/assets-registry)\//;

/** `production` leaves out the checks and warnings of React and the libraries, as a release does. */
export type BuildMode = 'development' | 'production';

function requiresBabel(code: string, fileName: string): boolean {
  if (!/\.[jt]sx?$/.test(fileName)) {
    return false;
  }
  return fileName.includes('node_modules')
    ? UNCOMPILED_LIBRARIES.test(fileName)
    : code.includes('react-native-reanimated');
}

const babelPlugin = {
  name: 'babel',
  async transform(code: string, fileName: string) {
    if (!requiresBabel(code, fileName)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: fileName,
      cwd: PROJECT_ROOT,
      configFile: false,
      retainLines: true,
      presets: [
        fileName.endsWith('.js') ? '@babel/preset-flow' : '@babel/preset-typescript',
        ['@babel/preset-react', {runtime: 'automatic'}],
      ],
      plugins: ['react-native-worklets/plugin'],
    });
    return result?.code;
  },
} satisfies Plugin;

export function createViteConfig(mode: BuildMode = 'development'): InlineConfig {
  const globals = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
    'process.env.NODE_ENV': JSON.stringify(mode),
    'process.env': '{}',
  };
  return {
    configFile: false,
    root: path.join(PROJECT_ROOT, 'dev/preview'),
    logLevel: 'warn',
    define: globals,
    plugins: [babelPlugin],
    oxc: {jsx: {runtime: 'automatic'}},
    resolve: {alias: {'react-native': 'react-native-web'}, extensions: EXTENSIONS},
    optimizeDeps: {
      rolldownOptions: {
        plugins: [babelPlugin],
        resolve: {extensions: EXTENSIONS},
        transform: {define: globals},
      },
    },
  };
}
