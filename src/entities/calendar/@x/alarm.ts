export {
  getDay,
  getDuplicateKey,
  getEventEndAt,
  getUpcomingEvents,
  LOOKAHEAD_DAY_COUNT,
} from '../model/eventTimes';
