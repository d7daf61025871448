import {MAX_PARSED_BYTES} from './limits';

/**
 * A `From ` line with a timestamp, or Thunderbird's bare one, that a header follows. The strict
 * form keeps an unescaped "From here on" in a body from starting a message.
 */
const SEPARATOR_PATTERN =
  /\n(?=From (?:-? ?|\S.{0,300}\d:\d\d.{0,40}\d{4}.{0,40})\r?\n[!-9;-~]{1,100}:)/;
const MAX_SEPARATOR_LENGTH = 512;

/** Yields each message, with its `From ` line, of an mbox that arrives as Latin-1 `chunks`. */
export async function* splitMbox(chunks: AsyncIterable<string>): AsyncGenerator<string> {
  let messageStart = '';
  // The end of the previous chunk, where a separator may have begun.
  let remainder = '\n';
  for await (const chunk of chunks) {
    const segments = (remainder + chunk).split(SEPARATOR_PATTERN);
    const openSegment = segments.pop() ?? '';
    for (const segment of segments) {
      if (messageStart || segment) {
        yield messageStart + segment;
      }
      messageStart = '';
    }
    if (messageStart.length <= MAX_PARSED_BYTES) {
      messageStart += openSegment.slice(0, -MAX_SEPARATOR_LENGTH);
    }
    remainder = openSegment.slice(-MAX_SEPARATOR_LENGTH);
  }
  // A separator consumes one line feed; dropping it here keeps the message equal after an append.
  yield messageStart + remainder.replace(/\n$/, '');
}

/** Returns the RFC 5322 bytes of a message from `splitMbox`. */
export function unescapeMboxMessage(message: string): Buffer {
  if (message.length > MAX_PARSED_BYTES) {
    throw new Error(`A message in the mbox exceeds the limit of ${MAX_PARSED_BYTES} bytes.`);
  }
  const content = message.slice(message.indexOf('\n') + 1);
  return Buffer.from(content.replace(/\n>(>*From )/g, '\n$1'), 'latin1');
}
