import {BackendError, billingPeriodSchema} from '@keychime/protocol';
import {z} from 'zod';
import {APPLICATION_ID} from '../applicationId';
import type {ReceiptVerifier, Subscription} from '../dependencies';
import {MINUTE_MS} from '../durations';
import {createTokenCache} from '../http/createTokenCache';
import {fetchUpstream} from '../http/fetchUpstream';
import {fetchAccessToken, type ServiceAccount} from './googleServiceAccount';

const PRODUCT_ID = 'paid';
const ACCESS_TOKEN_LIFETIME_MS = 50 * MINUTE_MS;
const TOKENS_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/subscriptionsv2/tokens`;

/** A cancelled subscription stays paid until its expiry. */
const PAID_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  lineItems: z
    .array(
      z.object({
        productId: z.string(),
        expiryTime: z.iso.datetime({offset: true}).optional(),
        offerDetails: z.object({basePlanId: z.string()}).optional(),
      }),
    )
    .default([]),
});

type Purchase = z.infer<typeof purchaseSchema>;

type GooglePlayOptions = {
  apiUrl: string;
  serviceAccount: ServiceAccount;
  /** Accepts the purchases of licence testers. */
  isSandbox: boolean;
  getNow: () => number;
};

function getSubscription({subscriptionState, lineItems}: Purchase): Subscription | null {
  const lineItem = lineItems.find(item => item.productId === PRODUCT_ID && item.expiryTime);
  const {data: period} = billingPeriodSchema.safeParse(lineItem?.offerDetails?.basePlanId);
  return PAID_STATES.includes(subscriptionState) && period && lineItem?.expiryTime
    ? {period, expiresAt: Date.parse(lineItem.expiryTime)}
    : null;
}

/** Verifies a purchase token with `purchases.subscriptionsv2.get`. */
export function createGooglePlayVerifier(options: GooglePlayOptions): ReceiptVerifier {
  const {apiUrl, serviceAccount, isSandbox, getNow} = options;
  const {sendWithToken} = createTokenCache(
    () => fetchAccessToken(serviceAccount, getNow()),
    ACCESS_TOKEN_LIFETIME_MS,
    getNow,
  );

  /** Returns null for a purchase that Google has dropped, 60 days after its expiry. */
  async function fetchPurchase(purchaseToken: string): Promise<Purchase | null> {
    const url = `${apiUrl}${TOKENS_PATH}/${encodeURIComponent(purchaseToken)}`;
    const response = await sendWithToken(
      token => fetchUpstream('Google Play', url, {headers: {authorization: `Bearer ${token}`}}),
      ({status}) => status === 401,
    );
    if (response.status === 400 || response.status === 404) {
      throw new BackendError('invalidReceipt', 'Google Play does not know the purchase token');
    }
    return response.status === 410 ? null : response.parseBody(purchaseSchema);
  }

  return {
    async verifyReceipt(token) {
      let purchase = await fetchPurchase(token);
      // An abandoned change of plan leaves the previous subscription in force.
      if (
        purchase?.subscriptionState === 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED' &&
        purchase.linkedPurchaseToken
      ) {
        purchase = await fetchPurchase(purchase.linkedPurchaseToken);
      }
      if (purchase?.testPurchase && !isSandbox) {
        throw new BackendError('invalidReceipt', 'A production server accepts no test purchase');
      }
      return purchase && getSubscription(purchase);
    },
  };
}
