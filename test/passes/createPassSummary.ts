import type {PassSummary} from '@keychime/protocol';

/** Returns the ticket "Ticket `index`". A higher `index` was received later. */
export function createPassSummary(index: number, fields: Partial<PassSummary> = {}): PassSummary {
  const contentHash = fields.contentHash ?? `hash-${index}`;
  return {
    id: `pass-${index}`,
    contentHash,
    kind: 'eventTicket',
    transitType: null,
    title: `Ticket ${index}`,
    organizationName: 'Harbourside Theatre',
    route: null,
    relevantAt: null,
    fields: [],
    receivedAt: Date.parse('2027-01-11T08:00Z') + index,
    fileId: contentHash,
    size: contentHash.length,
    ...fields,
  };
}

/** Returns tickets 1 to `passCount`, oldest first. */
export function createPassSummaries(passCount: number): PassSummary[] {
  return Array.from({length: passCount}, (_, index) => createPassSummary(index + 1));
}
