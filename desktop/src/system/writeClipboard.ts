export async function writeClipboard(text: string): Promise<void> {
  // clipboardy has dependencies that load only as ES modules.
  const {default: clipboard} = await import('clipboardy');
  await clipboard.write(text);
}
