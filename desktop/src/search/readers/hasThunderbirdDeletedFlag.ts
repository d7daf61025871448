const DELETED_FLAGS = [
  {headerPattern: /^X-Mozilla-Status: *([\da-f]+)/im, flag: 0x0008},
  {headerPattern: /^X-Mozilla-Status2: *([\da-f]+)/im, flag: 0x0020_0000},
];

/** Thunderbird flags a deleted message and removes it from the mbox only when it compacts. */
export function hasThunderbirdDeletedFlag(message: string): boolean {
  const [headers = ''] = message.split(/\n\r?\n/, 1);
  return DELETED_FLAGS.some(({headerPattern, flag}) => {
    const [, flags = '0'] = headerPattern.exec(headers) ?? [];
    return (parseInt(flags, 16) & flag) !== 0;
  });
}
