export {RecentlyDeletedScreen} from './ui/RecentlyDeletedScreen';
