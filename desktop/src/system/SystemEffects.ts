/** The daemon's side effects on the desktop environment. Paths are absolute. */
export type SystemEffects = {
  openPath(filePath: string): Promise<void>;
  revealPath(filePath: string): Promise<void>;
  writeClipboard(text: string): Promise<void>;
};

/** Starts advertising on the local network and returns the function that stops it. */
export type AdvertiseService = (
  service: {desktopId: string; port: number},
  onError: (error: unknown) => void,
) => () => Promise<void>;
