const HEAD_BYTE_COUNT = 4096;

const SYNTAXES = [
  {name: 'zip', extension: /\.(alfredsnippets|zip)$/i, content: /^PK\p{Cc}/u},
  {name: 'json', extension: /\.(keychime|json)$/i, content: /^\s*(\[\s*)?\{/},
  {name: 'plist', extension: /\.(textexpander|plist)$/i, content: /^\s*<(\?xml|!DOCTYPE p|plist)/},
  {name: 'yaml', extension: /\.ya?ml$/i, content: /^(matches|global_vars):/m},
  {name: 'csv', extension: /\.[ct]sv$/i, content: /^("[^\n]*"[,;\t]"|\S+\t)/},
] as const;

/** Also examines the content, because messengers and Android content providers rename files. */
export function detectFileSyntax(fileName: string, bytes: Uint8Array) {
  const head = new TextDecoder().decode(bytes.subarray(0, HEAD_BYTE_COUNT));
  if (bytes.length <= HEAD_BYTE_COUNT && !head.trim()) {
    return 'empty';
  }
  const syntax =
    SYNTAXES.find(({extension}) => extension.test(fileName)) ??
    SYNTAXES.find(({content}) => content.test(head));
  return syntax?.name;
}
