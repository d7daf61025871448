export {type BackendConnection, type BackendStatus, connectBackend} from './connectBackend';
