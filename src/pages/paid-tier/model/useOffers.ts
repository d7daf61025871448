import {useCallback, useEffect, useState} from 'react';
import {useServices, type Offer} from '../../../shared/services';
import {useStoreRequest} from './useStoreRequest';

export type OffersState = ReturnType<typeof useOffers>;

/** Loads the store's offers, with the yearly one first. */
export function useOffers() {
  const {billing} = useServices();
  const {trackRequest, isSlow} = useStoreRequest();
  /** Undefined while loading, and empty after a failure. */
  const [offers, setOffers] = useState<Offer[]>();

  const loadOffers = useCallback(() => {
    setOffers(undefined);
    trackRequest(billing.getOffers()).then(
      storeOffers => setOffers([...storeOffers].sort((left, right) => right.price - left.price)),
      () => setOffers(loadedOffers => loadedOffers ?? []),
    );
  }, [billing, trackRequest]);

  useEffect(loadOffers, [loadOffers]);

  return {offers, isSlow, loadOffers};
}
