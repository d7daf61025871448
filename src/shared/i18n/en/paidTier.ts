export const paidTier = {} as const;
