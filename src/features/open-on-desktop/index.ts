export {useOpenOnDesktop} from './useOpenOnDesktop';
