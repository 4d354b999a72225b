/** Any quantity. Timing cannot tell it from a code: it may be pasted, or delivered at once by a busy JavaScript thread. */
const TYPED_NUMBER_PATTERN = /^(\d{0,7}|\d*[.,]\d*)$/;

export function isScannedCode(text: string): boolean {
  return !TYPED_NUMBER_PATTERN.test(text);
}

/** Returns what was inserted into `previousText` to give `text`, or all of `text` if it replaced `previousText`. */
export function getInsertedText(previousText: string, text: string): string {
  const insertedLength = text.length - previousText.length;
  for (let index = previousText.length; index >= 0 && insertedLength >= 0; index--) {
    if (text.startsWith(previousText.slice(0, index)) && text.endsWith(previousText.slice(index))) {
      return text.slice(index, index + insertedLength);
    }
  }
  return text;
}
