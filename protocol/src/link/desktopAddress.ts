import {z} from 'zod';

const ADDRESS_PATTERN = /^(.+):(\d{1,5})$/;
const MAX_PORT = 65_535;

// Loopback, RFC 1918, link-local and the RFC 6598 range that mesh VPNs use.
const LOCAL_IPV4_PREFIX =
  /^(127|10|192\.168|172\.(1[6-9]|2\d|3[01])|169\.254|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))\./;

const localHostSchema = z.union([
  z.ipv4().regex(LOCAL_IPV4_PREFIX),
  // IPv6 loopback and unique local addresses.
  z.string().regex(/^\[(::1|f[cd][\da-f]{2}:[\da-f:]+)\]$/i),
  z.string().regex(/^[a-z\d-]+\.local\.?$/i),
]);

/** Returns `host:port`, with brackets around an IPv6 host. */
export function formatDesktopAddress(host: string, port: number): string {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

/** Direct requests are cleartext HTTP, which the platforms' policies allow on local networks. */
export function isLocalAddress(address: string): boolean {
  const [, host, port] = ADDRESS_PATTERN.exec(address) ?? [];
  return localHostSchema.safeParse(host).success && Number(port) <= MAX_PORT;
}

/** Addresses are hints, so one that is not local is dropped instead of failing its message. */
export const desktopAddressesSchema = z
  .array(z.string().max(100))
  .max(32)
  .transform(addresses => addresses.filter(isLocalAddress));
