export {startTestBackend, type TestBackend, type TestBackendOptions} from './startTestBackend';
