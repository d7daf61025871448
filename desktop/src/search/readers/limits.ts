/** The number of characters of a body, or bytes of a text file, that are indexed. */
export const MAX_TEXT_LENGTH = 1024 * 1024;
/** The limit for anything that is parsed in memory: one mail message, chat export or vCard file. */
export const MAX_PARSED_BYTES = 128 * 1024 * 1024;
