import type * as DevDesktopModule from '../dev/desktop/startDevDesktop';
import type * as TestBackendModule from './backend/startTestBackend';

// The daemon and the server are Node programs, so Node's own loader runs them, not Jest's with its
// React Native transform and export conditions.
const requireInNode = process.getBuiltinModule('node:module').createRequire(__filename);
const unregisterLoader = requireInNode('tsx/cjs/api').register();
afterAll(() => unregisterLoader());

export const {startDevDesktop}: typeof DevDesktopModule = requireInNode(
  '../dev/desktop/startDevDesktop',
);
export const {startTestBackend}: typeof TestBackendModule = requireInNode(
  './backend/startTestBackend',
);
