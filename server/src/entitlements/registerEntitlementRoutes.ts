import {entitlementRequestSchema, type VerifiedEntitlement} from '@keychime/protocol';
import type {FastifyInstance} from 'fastify';
import {requireIntegration, type ServerDependencies, type Subscription} from '../dependencies';
import type {RelayTokens} from './createRelayTokens';

export function registerEntitlementRoutes(
  app: FastifyInstance,
  {integrations, getNow}: ServerDependencies,
  tokens: RelayTokens,
): void {
  async function createEntitlement(
    subscription: Subscription | null,
    issueToken: (expiresAt: number) => Promise<string>,
  ): Promise<VerifiedEntitlement> {
    if (subscription === null || subscription.expiresAt <= getNow()) {
      return {tier: 'free', period: null, expiresAt: null, token: null};
    }
    return {tier: 'paid', ...subscription, token: await issueToken(subscription.expiresAt)};
  }

  app.post('/entitlements/verify', async request => {
    const proof = entitlementRequestSchema.parse(request.body);
    if ('store' in proof) {
      const store = requireIntegration(integrations, proof.store);
      const subscription = await store.verifyReceipt(proof.token, proof.renewalInfo);
      return createEntitlement(subscription, tokens.issuePhoneToken);
    }
    const {licenceKey, desktopId} = proof;
    const licences = requireIntegration(integrations, 'licences');
    return createEntitlement(await licences.verifyLicence(licenceKey, desktopId), expiresAt =>
      tokens.issueDesktopToken(desktopId, expiresAt),
    );
  });
}
