import { SearchField } from '../../components/SearchField';
import { useAppDispatch, useAppSelector } from '../../data/store';
import { addRecentSearch } from '../../data/store/history';
import { setSearchText } from '../../data/store/search';
import { useDebouncedText } from '../../data/useDebouncedText';

/** The text that Search and Map query with, once typing pauses. */
export function useSearchQueryText(): string {
  return useDebouncedText(useAppSelector((state) => state.search.text));
}

export function SharedSearchField({ label }: { label: string }) {
  const dispatch = useAppDispatch();
  const text = useAppSelector((state) => state.search.text);
  return (
    <SearchField
      label={label}
      value={text}
      onChangeText={(value) => dispatch(setSearchText(value))}
      onSubmitEditing={() => dispatch(addRecentSearch(text.trim()))}
    />
  );
}
