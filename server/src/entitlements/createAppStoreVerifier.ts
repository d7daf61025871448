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

  return {
    async verifyReceipt(token) {
      const {productId, expiresDate, revocationDate} = await verifier
        .verifyAndDecodeTransaction(token)
        .catch((error: VerificationException) => {
          const reason = VerificationStatus[error.status];
          throw new BackendError('invalidReceipt', `The transaction is not valid: ${reason}`);
        });
      const period = PERIOD_BY_PRODUCT_ID.get(productId);
      if (period === undefined || expiresDate === undefined || revocationDate !== undefined) {
        return null;
      }
      return {period, expiresAt: expiresDate};
    },
  };
}
