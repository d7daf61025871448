import {z} from 'zod';
import {normalizeLineEnds} from '../readers/readDocument';

export const bodyTextSchema = z.string().transform(normalizeLineEnds);

/** A missing or null value becomes an empty string. */
export const optionalTextSchema = z
  .union([z.string(), z.number()])
  .nullish()
  .transform(value => String(value ?? ''));
