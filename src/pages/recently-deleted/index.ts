export const RecentlyDeletedScreen = () => null;
