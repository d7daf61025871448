import uuid from 'react-native-uuid';

/** Returns a record id. Not for secrets: the generator is not cryptographic. */
export function createId(): string {
  return uuid.v4();
}
