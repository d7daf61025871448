const FLAGS_PATTERN = /<key>flags<\/key>\s*<integer>(\d+)/;
const DELETED_FLAG = 0b10;

/** An `.emlx` file is a line with a byte count, the message, and a property list. */
export function parseEmlx(bytes: Buffer): {message: Buffer; isDeleted: boolean} {
  const [countLine, byteCount] = /^(\d+) *\r?\n/.exec(bytes.toString('latin1', 0, 32)) ?? [];
  if (!countLine) {
    throw new Error('Not an .emlx file: the first line is not a byte count.');
  }
  const messageEnd = countLine.length + Number(byteCount);
  const [, flags = '0'] = FLAGS_PATTERN.exec(bytes.toString('latin1', messageEnd)) ?? [];
  return {
    message: bytes.subarray(countLine.length, messageEnd),
    isDeleted: (Number(flags) & DELETED_FLAG) !== 0,
  };
}
