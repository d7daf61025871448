import type {PairingRequest} from '@keychime/protocol';
import type {RecordTable} from './RecordTable';
import type {Phone} from './stateSchemas';

/** Bounds the number of keys that are tried on an envelope from an unknown sender. */
const MAX_REMOVED_PHONES = 20;
/** Avoids a disk write on every keystroke of a search. */
const LAST_SEEN_RESOLUTION_MS = 60_000;

/** Phones by public key, so a phone that pairs again replaces its own record. */
export class PhoneRegistry {
  constructor(
    private readonly table: RecordTable<Phone>,
    private readonly getNow: () => number,
  ) {}

  listPairedPhones(): Phone[] {
    return this.table.listRecords().filter(phone => phone.removedAt === null);
  }

  /** Returns the most recently removed phone first. */
  listRemovedPhones(): Phone[] {
    return this.table
      .listRecords()
      .filter(phone => phone.removedAt !== null)
      .sort((left, right) => Number(right.removedAt) - Number(left.removedAt));
  }

  getPairedPhone(publicKey: string): Phone | undefined {
    const phone = this.table.getRecord(publicKey);
    return phone?.removedAt === null ? phone : undefined;
  }

  addPhone({publicKey, name}: PairingRequest): void {
    const now = this.getNow();
    const phone = {publicKey, name, pairedAt: now, lastSeenAt: now, removedAt: null, wake: null};
    this.table.putRecord(publicKey, phone);
  }

  removePhone(publicKey: string): void {
    this.updatePhone(publicKey, {removedAt: this.getNow(), wake: null});
    const obsoletePhones = this.listRemovedPhones().slice(MAX_REMOVED_PHONES);
    this.table.deleteRecords(phone => obsoletePhones.includes(phone));
  }

  setWakeTarget(publicKey: string, wake: Phone['wake']): void {
    this.updatePhone(publicKey, {wake});
  }

  updateLastSeen({publicKey, lastSeenAt}: Phone): void {
    if (this.getNow() - lastSeenAt < LAST_SEEN_RESOLUTION_MS) {
      return;
    }
    try {
      this.updatePhone(publicKey, {lastSeenAt: this.getNow()});
    } catch {
      // `lastSeenAt` is only displayed, so a full disk must not fail a read-only request.
    }
  }

  private updatePhone(publicKey: string, changes: Partial<Phone>): void {
    const phone = this.getPairedPhone(publicKey);
    if (phone) {
      this.table.putRecord(publicKey, {...phone, ...changes});
    }
  }
}
