/** The id is unknown, or its file was deleted or is no longer inside a source directory. */
export class ResultNotFoundError extends Error {
  constructor(resultId: string) {
    super(`Search result ${resultId} does not exist.`);
    this.name = 'ResultNotFoundError';
  }
}
