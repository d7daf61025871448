import type {TestPhone} from './startPairedApp';

/** Takes the phone offline between the desktop's reply and its arrival, once `hasEffect` is true. */
export function loseReplyAfter(
  {transport, services}: TestPhone,
  hasEffect: () => boolean | Promise<boolean>,
) {
  transport.fetch = async (input, init) => {
    const response = await fetch(input, init);
    if (await hasEffect()) {
      transport.fetch = fetch;
      services.network.currentNetwork.setValue('offline');
    }
    return response;
  };
}

/** Delays the first reply that matches `isTarget`. Resolves then, with a function that delivers it. */
export function delayReply(
  {transport}: TestPhone,
  isTarget: (response: Response) => boolean = () => true,
): Promise<() => void> {
  return new Promise(resolveWithRelease => {
    transport.fetch = async (input, init) => {
      const response = await fetch(input, init);
      if (isTarget(response)) {
        transport.fetch = fetch;
        await new Promise<void>(releaseReply => resolveWithRelease(releaseReply));
      }
      return response;
    };
  });
}
