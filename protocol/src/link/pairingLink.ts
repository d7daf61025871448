import {z} from 'zod';
import {desktopIdSchema} from '../backend';
import {desktopAddressesSchema} from './desktopAddress';
import {deviceNameSchema, LINK_PROTOCOL_VERSION, linkKeySchema} from './linkFormat';

const PAIRING_LINK_PATTERN = /^keychime:\/\/pair\/?\?(.{1,4000})$/i;

const pairingLinkSchema = z.object({
  desktopId: desktopIdSchema,
  desktopName: deviceNameSchema,
  desktopPublicKey: linkKeySchema,
  addresses: desktopAddressesSchema,
  secret: linkKeySchema,
});

export type PairingLink = z.infer<typeof pairingLinkSchema>;

/** `foreign`: not a pairing link. `malformed`: a pairing link that was truncated or altered. */
export type ParsedPairingLink =
  {status: 'valid'; link: PairingLink} | {status: 'foreign' | 'unsupportedVersion' | 'malformed'};

export function formatPairingLink(link: PairingLink): string {
  const query = new URLSearchParams({
    v: String(LINK_PROTOCOL_VERSION),
    id: link.desktopId,
    name: link.desktopName,
  });
  link.addresses.forEach(address => query.append('at', address));
  // The fixed-length values come last, so a truncated link never parses.
  query.append('key', link.desktopPublicKey);
  query.append('secret', link.secret);
  return `keychime://pair?${query.toString()}`;
}

export function parsePairingLink(text: string): ParsedPairingLink {
  // A link copied from a terminal can contain line breaks.
  const queryText = PAIRING_LINK_PATTERN.exec(text.replace(/\s+/g, ''))?.[1];
  if (!queryText) {
    return {status: 'foreign'};
  }
  const query = new URLSearchParams(queryText);
  if (Number(query.get('v')) > LINK_PROTOCOL_VERSION) {
    return {status: 'unsupportedVersion'};
  }
  const {data: link} = pairingLinkSchema.safeParse({
    desktopId: query.get('id'),
    desktopName: query.get('name'),
    desktopPublicKey: query.get('key'),
    addresses: query.getAll('at'),
    secret: query.get('secret'),
  });
  return link && query.get('v') === String(LINK_PROTOCOL_VERSION)
    ? {status: 'valid', link}
    : {status: 'malformed'};
}
