export const AgendaScreen = () => null;
