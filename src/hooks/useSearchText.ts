import { useState } from 'react';
import { useDebouncedValue } from './useDebouncedValue';

interface SearchTextState {
  /** The trimmed text once typing pauses, or `undefined` as soon as it is empty. */
  searchText: string | undefined;
  /** Spread onto `SearchField`. */
  searchFieldProps: { value: string; onChange: (value: string) => void };
}

export function useSearchText(initialText = ''): SearchTextState {
  const [typedText, setTypedText] = useState(initialText);
  const debouncedText = useDebouncedValue(typedText.trim());
  return {
    searchText: typedText && debouncedText ? debouncedText : undefined,
    searchFieldProps: { value: typedText, onChange: setTypedText },
  };
}
