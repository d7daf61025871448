import path from 'node:path';

/** An allowlist, because any installed application can register another executable file type. */
const DOCUMENT_EXTENSIONS = new Set(
  [
    'txt text md markdown mdown mkd org rst adoc log csv tsv json yaml yml toml htm html',
    'pdf epub rtf doc docx xls xlsx ppt pptx odt ods odp odg pages numbers key',
    'eml emlx msg vcf vcard ics pkpass',
    'jpg jpeg png gif webp avif heic heif bmp tif tiff svg psd dng',
    'mp3 m4a aac wav aiff flac ogg opus mp4 m4v mov mkv webm avi mpg mpeg',
  ].flatMap(extensions => extensions.split(' ')),
);

/** Returns true if the operating system opens `filePath` in a viewer or editor, without running it. */
export function isDocumentPath(filePath: string): boolean {
  return DOCUMENT_EXTENSIONS.has(path.extname(filePath).slice(1).toLowerCase());
}
