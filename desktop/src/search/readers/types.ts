import type {SearchResultDetail} from '@keychime/protocol';
import type {PassMail} from '../../passes';

export type SourceFile = {
  path: string;
  sourceDirectory: string;
  /** Starts below `sourceDirectory` and has forward slashes on every platform. */
  relativePath: string;
  /** In bytes. */
  size: number;
  /** In epoch milliseconds. */
  modifiedAt: number;
  /** From `getFileSignature`. */
  signature: string;
};

type OmitDerivedKeys<Detail> = Detail extends unknown
  ? Omit<Detail, 'text' | 'isTruncated' | 'fileId'>
  : never;

export type IndexItem = {
  /** Stable across re-indexing, and equal for copies of the same content. */
  resultId: string;
  properties: OmitDerivedKeys<SearchResultDetail>;
  /** The body, which is the preferred source of a snippet. */
  text: string;
  /** Searchable values besides the title and the body. */
  metadata: string[];
};

export type RecordContent = {item?: IndexItem; passMail?: PassMail};

/** One message, card or note of a file. It is parsed only if its fingerprint is not indexed. */
export type SourceRecord = {
  fingerprint: string;
  /** Where a message starts in its mbox. Only a hint, because compaction moves messages. */
  byteOffset?: number;
  parse(): RecordContent | Promise<RecordContent>;
};

/** `indexedSize` is the file's size in bytes when it was last indexed; 0 if it is new. */
export type FileReader = (
  file: SourceFile,
  indexedSize: number,
) => Iterable<SourceRecord> | AsyncIterable<SourceRecord>;
