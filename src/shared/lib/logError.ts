/** Writes an unexpected failure to the device log. Nothing is sent anywhere. */
export function logError(error: unknown): void {
  console.error(error);
}
