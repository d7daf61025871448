export const SearchResultScreen = () => null;
