import {hash, randomBytes} from 'node:crypto';
import {normalizeIP} from '@fastify/rate-limit';
import type {FastifyRequest} from 'fastify';

const PROCESS_SALT = randomBytes(24).toString('base64');

/** Identifies the client for limits by a salted hash, so that no counter holds an IP address. */
export function getClientKey(request: FastifyRequest): string {
  // `ip` is undefined once the client has disconnected.
  return hash('sha256', PROCESS_SALT + normalizeIP(request.ip ?? ''), 'base64');
}
