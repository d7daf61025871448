import {
  Environment,
  SignedDataVerifier,
  type VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import {BackendError, type BillingPeriod} from '@keychime/protocol';
import {APPLICATION_ID} from '../applicationId';
import type {ReceiptVerifier} from '../dependencies';

const PERIOD_BY_PRODUCT_ID = new Map<string | undefined, BillingPeriod>([
  ['app.keychime.paid.month', 'month'],
  ['app.keychime.paid.year', 'year'],
]);

/** Without OCSP requests to Apple, verification needs no network and no API key. */
const ENABLE_ONLINE_CHECKS = false;

type AppStoreOptions = {
  /** Apple's root certificate, in DER or PEM. */
  rootCertificate: Buffer;
  appAppleId: number;
  isSandbox: boolean;
};

/** Verifies the JWS of a StoreKit 2 transaction. */
export function createAppStoreVerifier(options: AppStoreOptions): ReceiptVerifier {
  const verifier = new SignedDataVerifier(
    [options.rootCertificate],
    ENABLE_ONLINE_CHECKS,
    options.isSandbox ? Environment.SANDBOX : Environment.PRODUCTION,
    APPLICATION_ID,
    options.appAppleId,
  );

  /** Returns 0 unless `renewalInfo` is genuine and grants this subscription a grace period. */
  async function getGracePeriodEnd(renewalInfo: string, originalTransactionId?: string) {
    // Renewal info has no bundle id, so only `originalTransactionId` ties it to this app.
    const renewal = await verifier.verifyAndDecodeRenewalInfo(renewalInfo).catch(() => null);
    return renewal && renewal.originalTransactionId === originalTransactionId
      ? (renewal.gracePeriodExpiresDate ?? 0)
      : 0;
  }

  return {
    async verifyReceipt(token, renewalInfo) {
      const {productId, expiresDate, revocationDate, originalTransactionId} = await verifier
        .verifyAndDecodeTransaction(token)
        .catch((error: VerificationException) => {
          const reason = VerificationStatus[error.status];
          throw new BackendError('invalidReceipt', `The transaction is not valid: ${reason}`);
        });
      const period = PERIOD_BY_PRODUCT_ID.get(productId);
      if (period === undefined || expiresDate === undefined || revocationDate !== undefined) {
        return null;
      }
      const gracePeriodEnd = renewalInfo
        ? await getGracePeriodEnd(renewalInfo, originalTransactionId)
        : 0;
      return {period, expiresAt: Math.max(expiresDate, gracePeriodEnd)};
    },
  };
}
