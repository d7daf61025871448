export const paidTier = {
  title: 'Paid tier',
  headline: 'Your desktop,\nfrom anywhere',
  benefits: {
    search: 'Search, open and reveal',
    actions: 'Run actions and sync templates',
    passes: 'Pass alerts when away',
    phones: 'All phones on your store account',
  },
  tiers: {free: 'Free', paid: 'Paid', unverified: 'Confirming', unavailable: 'Unavailable'},
  currentTier: 'Now: {{tier}}',
  periods: {
    month: {title: 'Monthly', subscribe: 'Subscribe monthly'},
    year: {title: 'Yearly', subscribe: 'Subscribe yearly'},
  },
  monthlyPrice: '{{price}} a month',
  offerGroup: 'Billing period',
  loadingOffers: 'Loading prices',
  conditions:
    'Your desktop must be on, online and have its own paid tier. Renews until you cancel.',
  paidUntil: 'Paid until {{date}}',
  subscribe: 'Subscribe',
  restore: 'Restore purchase',
  manage: 'Manage subscription',
  manageFailed: 'Could not open the store. Open its app and look under Subscriptions.',
  activated: 'The paid tier is active on this phone',
  offers: {
    slow: {
      title: 'The store is taking a while',
      message: 'Prices have not loaded yet. Check your connection.',
    },
    failed: {
      title: 'Could not load prices',
      message: 'Check your connection and that you are signed in to the store.',
    },
  },
  outcomes: {
    pending: 'Waiting for approval. The paid tier starts once the store confirms the payment.',
    cancelled: 'Purchase cancelled. You were not charged.',
    refused: 'The store did not complete the purchase. Check your connection and payment method.',
    slow: 'Still waiting for the store. A purchase that goes through later still counts.',
    noSubscription: 'No active subscription found. Check that you use the store account that paid.',
    restoreFailed:
      'Could not restore. Check your connection and that you are signed in to the store.',
    rejected:
      'Your receipt was not accepted. Restore the purchase to get a new one from the store.',
  },
  unverified: {
    title: 'Purchase not confirmed yet',
    message: 'It is safe in your store account. Keychime keeps trying to confirm it.',
    retryFailed: 'Still not confirmed. Check your connection, or try again later.',
  },
  desktops: {
    paid: '{{name}} has its own paid tier.',
    free: '{{name}} has no paid tier yet. Activate a licence key there to reach it when away.',
    none: 'No desktop is paired yet. The paid tier is only useful with one.',
  },
  unavailable: {
    title: 'Not available in this version',
    message:
      'This version of Keychime has no server to reach your desktop from afar, so there is nothing to buy. At home it is free.',
  },
  privacy: 'Privacy',
  terms: {
    title: 'Subscription terms',
    link: 'Terms',
    stores: {android: 'Google Play', ios: 'App Store'},
    paragraphs: {
      service:
        'The paid tier lets this app reach your desktop away from home. The desktop must be on, online and have its own paid tier, which is not included.',
      payment:
        'Your {{store}} account is charged the price shown when you confirm, and again each month or year until you cancel.',
      cancellation:
        'Cancel in your {{store}} account at least 24 hours before a period ends. You keep the paid tier until then. Deleting the app does not cancel it.',
      coverage:
        'One subscription covers every phone on that account. It does not carry over between iPhone and Android. The store’s own terms apply, also to refunds.',
    },
  },
} as const;
