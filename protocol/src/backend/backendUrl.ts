import {z} from 'zod';

const LOOPBACK_HOSTNAME = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

function isSecureUrl(text: string): boolean {
  const {protocol, hostname} = new URL(text);
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTNAME.test(hostname));
}

/** The base URL of a backend, which may have a path. The output has no trailing slash. */
export const backendUrlSchema = z
  .url({error: 'backendUrl must be an absolute URL', abort: true})
  .refine(isSecureUrl, 'backendUrl must use https, or http with a loopback host')
  .regex(/^[^@?#]+$/, 'backendUrl must have no credentials, query or fragment')
  .transform(text => text.replace(/\/+$/, ''));
