export {decodeText} from '../../lib/decodeText';
