/** Like `String.slice`, but drops the remaining half of a surrogate pair that a bound splits. */
export function sliceText(text: string, start: number, end: number): string {
  if (start === 0 && end >= text.length) {
    return text;
  }
  return text.slice(start, end).replace(/\p{Surrogate}/gu, '');
}
