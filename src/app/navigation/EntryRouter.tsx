export const EntryRouter = () => null;
