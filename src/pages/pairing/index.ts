export {PairingScreen} from './ui/PairingScreen';
