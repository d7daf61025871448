import {randomBytes} from 'node:crypto';
import type {PairingReply, PairingRequest} from '@keychime/protocol';
import {UserError} from '../errors';
import type {PhoneRegistry} from './PhoneRegistry';
import type {RecordTable} from './RecordTable';
import type {PairingOffer} from './stateSchemas';

const SCAN_TIMEOUT_MS = 5 * 60_000;
const APPROVAL_TIMEOUT_MS = 30 * 60_000;
/** Old secrets are kept to answer them with a sealed `expired` or `used`. */
const MAX_STORED_OFFERS = 10;

export class PairingOffers {
  constructor(
    private readonly table: RecordTable<PairingOffer>,
    private readonly phones: PhoneRegistry,
    private readonly getNow: () => number,
  ) {}

  /** Returns the newest secret first. */
  listSecrets(): string[] {
    return this.table
      .listRecords()
      .map(offer => offer.secret)
      .reverse();
  }

  createOffer(): PairingOffer {
    const offer = this.saveOffer({
      secret: randomBytes(32).toString('base64url'),
      status: 'unused',
      expiresAt: this.getNow() + SCAN_TIMEOUT_MS,
      phone: null,
    });
    const obsoleteSecrets = this.listSecrets().slice(MAX_STORED_OFFERS);
    this.table.deleteRecords(({secret}) => obsoleteSecrets.includes(secret));
    return offer;
  }

  getOffer(secret: string): PairingOffer {
    const offer = this.table.getRecord(secret);
    if (!offer) {
      return {secret, status: 'expired', expiresAt: 0, phone: null};
    }
    return isOpen(offer) && this.getNow() > offer.expiresAt ? {...offer, status: 'expired'} : offer;
  }

  /** Binds an unused `secret` to `phone` and returns the status for the reply to `phone`. */
  claimOffer(secret: string, phone: PairingRequest): PairingReply['status'] {
    const offer = this.getOffer(secret);
    if (offer.status === 'unused') {
      const expiresAt = this.getNow() + APPROVAL_TIMEOUT_MS;
      this.saveOffer({secret, status: 'pending', expiresAt, phone});
      return 'pending';
    }
    const isOtherPhone = offer.phone !== null && offer.phone.publicKey !== phone.publicKey;
    const isRemoved = offer.status === 'approved' && !this.phones.getPairedPhone(phone.publicKey);
    return isOtherPhone || isRemoved ? 'used' : offer.status;
  }

  approveOffer(secret: string): void {
    const offer = this.getOffer(secret);
    if (offer.status !== 'pending' || !offer.phone) {
      throw new UserError('No phone is waiting for approval with this code. Pair again.');
    }
    this.phones.addPhone(offer.phone);
    this.saveOffer({...offer, status: 'approved'});
  }

  /** Refuses the waiting phone, or expires a code that no phone has used. */
  closeOffer(secret: string): void {
    const offer = this.getOffer(secret);
    if (isOpen(offer)) {
      this.saveOffer({...offer, status: offer.phone ? 'refused' : 'expired'});
    }
  }

  private saveOffer(offer: PairingOffer): PairingOffer {
    this.table.putRecord(offer.secret, offer);
    return offer;
  }
}

function isOpen({status}: PairingOffer): boolean {
  return status === 'unused' || status === 'pending';
}
