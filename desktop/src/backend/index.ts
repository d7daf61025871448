export {type BackendConnection, connectBackend} from './connectBackend';
