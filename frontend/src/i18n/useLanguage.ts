import type { Language } from '@platazo/contract';
import { useSyncExternalStore } from 'react';
import { i18n } from './index';

const getLanguage = () => i18n.language as Language;

function subscribeToLanguage(onChange: () => void) {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

/** Avoids `useTranslation`, which copies the i18next instance on each mount: a card calls this several times. */
export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, getLanguage);
}
