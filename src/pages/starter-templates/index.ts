export const StarterTemplatesScreen = () => null;
