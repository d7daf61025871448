// Hermes provides the text codecs. react-native-quick-crypto installs `crypto`.
declare class TextEncoder {
  encode(text: string): Uint8Array<ArrayBuffer>;
}

declare class TextDecoder {
  constructor(encoding?: string, options?: {fatal?: boolean});
  decode(bytes: Uint8Array | ArrayBuffer): string;
}
