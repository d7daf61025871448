export {PaidTierScreen} from './ui/PaidTierScreen';
