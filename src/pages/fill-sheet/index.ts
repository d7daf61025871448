export const FillSheetScreen = () => null;
