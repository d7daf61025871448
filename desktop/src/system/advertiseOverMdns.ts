import {getResponder} from '@homebridge/ciao';
import type {AdvertiseService} from './SystemEffects';

/** Advertises `_keychime._tcp`. The responder follows changes of the network interfaces. */
export const advertiseOverMdns: AdvertiseService = ({desktopId, port}, onError) => {
  const responder = getResponder();
  // The name is also the advertised host name, and must not be the system responder's.
  const service = responder.createService({
    name: `keychime-${desktopId}`,
    type: 'keychime',
    port,
    txt: {id: desktopId},
    disabledIpv6: true,
  });
  service.advertise().catch(onError);
  return () => responder.shutdown();
};
