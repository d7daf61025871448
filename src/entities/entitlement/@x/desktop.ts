export {getRelayToken, refreshEntitlement} from '../verifyEntitlement';
