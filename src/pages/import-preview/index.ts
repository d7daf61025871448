export const ImportPreviewScreen = () => null;
