export const ImportExportScreen = () => null;
