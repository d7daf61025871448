/** Shows the browser's file dialog. Resolves to null if the user cancels. */
export function chooseFile(accept = ''): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept});
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export function downloadBlob(fileName: string, blob: Blob): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: fileName,
  }).click();
}
