/** The keyboards, the share extension, intents and shortcuts, which run without JavaScript. */
export interface TemplateHost {
  /** Atomically replaces the snapshot file, then refreshes shortcuts and controls from it. */
  publishSnapshot(snapshotJson: string): Promise<void>;
  /** Enables the exported Android automation receiver, which is disabled by default. */
  setAutomationEnabled(isEnabled: boolean): Promise<void>;
}
