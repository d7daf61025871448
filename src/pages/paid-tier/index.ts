export const PaidTierScreen = () => null;
