export {AgendaScreen} from './ui/AgendaScreen';
