export const starters = {} as const;
