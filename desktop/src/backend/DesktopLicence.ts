import {
  type BackendClient,
  BackendError,
  type BillingPeriod,
  type VerifiedEntitlement,
} from '@keychime/protocol';

export type LicenceStatus =
  /** `unverified`: the backend has not yet answered for the stored key. */
  | {state: 'none' | 'unverified' | 'invalid' | 'expired'}
  | {state: 'active'; period: BillingPeriod; expiresAt: number};

/** Holds the licence key and its last verification, which stays in force until `expiresAt`. */
export class DesktopLicence {
  private verification: VerifiedEntitlement | 'unverified' | 'invalid' = 'unverified';

  constructor(
    private readonly client: BackendClient,
    private readonly desktopId: string,
    private licenceKey: string | null,
    private readonly getNow: () => number,
  ) {}

  getStatus(): LicenceStatus {
    const {verification} = this;
    if (this.licenceKey === null) {
      return {state: 'none'};
    }
    if (typeof verification === 'string') {
      return {state: verification};
    }
    return verification.tier === 'paid' && verification.expiresAt > this.getNow()
      ? {state: 'active', period: verification.period, expiresAt: verification.expiresAt}
      : {state: 'expired'};
  }

  getToken(): string | null {
    return typeof this.verification === 'string' ? null : this.verification.token;
  }

  /** Verifies the stored key again. A failure other than a refusal keeps the last verification. */
  async renewToken(): Promise<void> {
    const {licenceKey, desktopId} = this;
    if (licenceKey === null) {
      return;
    }
    const verification = await this.client
      .verifyEntitlement({licenceKey, desktopId})
      .catch((error: BackendError) =>
        error.code === 'invalidLicence' ? 'invalid' : this.verification,
      );
    // activateKey may have replaced the key during the request.
    if (licenceKey === this.licenceKey) {
      this.verification = verification;
    }
  }

  /** Replaces the stored key, unless `licenceKey` is invalid, expired or cannot be verified. */
  async activateKey(licenceKey: string): Promise<void> {
    const entitlement = await this.client.verifyEntitlement({
      licenceKey,
      desktopId: this.desktopId,
    });
    if (entitlement.tier === 'free') {
      throw new BackendError('invalidLicence', 'The licence key has expired');
    }
    this.licenceKey = licenceKey;
    this.verification = entitlement;
  }
}
