/** Returns the response envelope, or null if no known key opens `envelope`. */
export type EnvelopeHandler = (envelope: Uint8Array) => Promise<Uint8Array | null>;
