import type { Language } from '@platazo/contract';
import { Segments, type Option } from '../../components/Segments';
import { useAppDispatch } from '../../data/store';
import { updatePreferences } from '../../data/store/preferences';
import { useLanguage } from '../../i18n/useLanguage';

// Each language is named in itself.
const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: 'es', label: 'Español' },
  { value: 'en', label: 'English' },
];

export function LanguageChoice() {
  const dispatch = useAppDispatch();
  return (
    <Segments
      kind="choice"
      options={LANGUAGE_OPTIONS}
      value={useLanguage()}
      onChange={(language) => dispatch(updatePreferences({ language }))}
    />
  );
}
