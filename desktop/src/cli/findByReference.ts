import {UserError} from '../errors';
import {formatShortId} from './output';

/** Returns the one item whose id, short id or name is `reference`, ignoring case. */
export function findByReference<Item extends {id: string}>(
  items: Item[],
  reference: string,
  noun: 'phone' | 'template',
  getNames: (item: Item) => (string | undefined)[],
): Item {
  const normalizeName = (name?: string) => name?.normalize().toLowerCase();
  const [match, ...otherMatches] = items.filter(item =>
    [item.id, formatShortId(item.id), ...getNames(item)]
      .map(normalizeName)
      .includes(normalizeName(reference)),
  );
  if (!match) {
    throw new UserError(`No ${noun} matches "${reference}". See: npm run desktop ${noun}s list`);
  }
  if (otherMatches.length > 0) {
    const ids = [match, ...otherMatches].map(item => formatShortId(item.id)).join(', ');
    throw new UserError(`Several ${noun}s match "${reference}". Use one of the ids ${ids}.`);
  }
  return match;
}
