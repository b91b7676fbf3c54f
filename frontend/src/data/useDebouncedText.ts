import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';

const TYPING_DELAY_MS = 200;

/** Returns the trimmed `text` once typing pauses. */
export function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text.trim());
  const [scheduleUpdate] = useState(() => debounce(setDebouncedText, TYPING_DELAY_MS));
  useEffect(() => {
    scheduleUpdate(text.trim());
    return scheduleUpdate.cancel;
  }, [scheduleUpdate, text]);
  return debouncedText;
}
