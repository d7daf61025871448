export {sendTemplateNearby} from './sendTemplateNearby';
