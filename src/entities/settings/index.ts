export * from './settingsSlice';
export * from './useHaptics';
