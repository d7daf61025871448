import {formatEventDetail, formatEventTitle, type TimedEvent} from '../../../entities/calendar';
import type {EventCountdown, RegionalSettings} from '../../../shared/services';

/**
 * Returns a countdown for each instant at which another event becomes the event in progress that
 * ends first. The result is ordered by `endAt`.
 */
export function buildCountdowns(
  events: TimedEvent[],
  regionalSettings: RegionalSettings,
): EventCountdown[] {
  const eventsByEnd = [...events].sort((left, right) => left.endAt - right.endAt);
  const boundaries = events
    .flatMap(({startAt, endAt}) => [startAt, endAt])
    .sort((left, right) => left - right);

  const countdowns: EventCountdown[] = [];
  for (const showAt of boundaries) {
    const event = eventsByEnd.find(({startAt, endAt}) => startAt <= showAt && showAt < endAt);
    if (event && event.id !== countdowns.at(-1)?.id) {
      countdowns.push({
        id: event.id,
        title: formatEventTitle(event.title),
        detail: formatEventDetail(event, regionalSettings),
        showAt,
        startAt: event.startAt,
        endAt: event.endAt,
      });
    }
  }
  return countdowns.sort((left, right) => left.endAt - right.endAt);
}
