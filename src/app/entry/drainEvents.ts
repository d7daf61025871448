import {Mutex} from 'async-mutex';
import type {NativeEvent, NativeEventQueue} from '../../shared/services';

const queueMutex = new Mutex();

export type EventOfType<Type extends NativeEvent['type']> = Extract<NativeEvent, {type: Type}>;

/** Removes the events of `types` from `queue` and returns them. No two calls return the same event. */
export function drainEvents<Type extends NativeEvent['type']>(
  queue: NativeEventQueue,
  types: readonly Type[],
): Promise<EventOfType<Type>[]> {
  return queueMutex.runExclusive(async () => {
    const events = (await queue.getPendingEvents()).filter((event): event is EventOfType<Type> =>
      types.some(type => type === event.type),
    );
    if (events.length > 0) {
      await queue.acknowledgeEvents(events.map(({id}) => id));
    }
    return events;
  });
}
