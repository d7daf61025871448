import type {PairingLink} from '@keychime/protocol';
import {useEffect, useEffectEvent, useState} from 'react';
import {pairDesktop, type PairingStatus} from '../../../entities/desktop';
import {logError, useAppDispatch} from '../../../shared/lib';

const POLL_INTERVAL_MS = 1000;
const MAX_LOST_REPLY_COUNT = 2;

type RequestStatus = PairingStatus | 'storageFailed';

export type RequestFailure = Exclude<RequestStatus, 'approved' | 'pending'>;

type RequestState = {
  /** Present while the request is being repeated. */
  phoneName?: string;
  isAwaitingApproval?: boolean;
  failure?: RequestFailure;
};

/** After `startPairing`, repeats the pairing request until it is approved or fails. */
export function usePairingRequest(link: PairingLink, onPaired: () => void) {
  const dispatch = useAppDispatch();
  const [{phoneName, isAwaitingApproval, failure}, setState] = useState<RequestState>({});
  const finishPairing = useEffectEvent(onPaired);

  useEffect(() => {
    if (phoneName === undefined) {
      return;
    }
    let isCancelled = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const sendRequest = async (lostReplyCount: number) => {
      const status = await dispatch(pairDesktop(link, phoneName)).catch((error): RequestStatus => {
        logError(error);
        return 'storageFailed';
      });
      if (isCancelled) {
        return;
      }
      if (status === 'approved') {
        finishPairing();
      } else if (status === 'pending') {
        setState({phoneName, isAwaitingApproval: true});
        timer = setTimeout(() => sendRequest(0), POLL_INTERVAL_MS);
      } else if (status === 'unreachable' && lostReplyCount < MAX_LOST_REPLY_COUNT) {
        await sendRequest(lostReplyCount + 1);
      } else {
        setState({failure: status});
      }
    };

    sendRequest(0);
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [dispatch, link, phoneName]);

  return {
    isRunning: phoneName !== undefined,
    isAwaitingApproval,
    failure,
    startPairing: (name: string) => setState({phoneName: name}),
    resetPairing: () => setState({}),
  };
}
