import type { Language, Place } from '@platazo/contract';

/** Joins the parts that are set with middle dots. */
export function joinDetails(...parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatPlace({ name, city }: Place): string {
  return joinDetails(name, city);
}

export function formatDate(timestamp: string, language: Language): string {
  return new Date(timestamp).toLocaleDateString(language, { dateStyle: 'medium', timeZone: 'UTC' });
}
