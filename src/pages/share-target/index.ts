export const ShareTargetScreen = () => null;
