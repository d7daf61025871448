import type {CallDaemon} from '../control/controlClient';
import type {Terminal} from './terminal';

export type CommandContext = {terminal: Terminal; callDaemon: CallDaemon};
