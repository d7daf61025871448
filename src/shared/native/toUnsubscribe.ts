import type {Unsubscribe} from '../services';

export function toUnsubscribe(subscription: {remove(): void}): Unsubscribe {
  return () => subscription.remove();
}
