import {useEffect, useState} from 'react';

const DEBOUNCE_DELAY_MS = 300;

/** Returns the initial `text` at once, and a later one when it has not changed for DEBOUNCE_DELAY_MS. */
export function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [text]);
  return debouncedText;
}
