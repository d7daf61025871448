export {configSchema} from './config/configSchema';
export {startDaemon, type Daemon} from './startDaemon';
