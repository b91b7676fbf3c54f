import { joinDetails, type Language, type Place } from '@platazo/contract';

export function formatPlace({ name, city }: Place): string {
  return joinDetails(name, city);
}

export function formatDate(timestamp: string, language: Language): string {
  return new Date(timestamp).toLocaleDateString(language, { dateStyle: 'medium', timeZone: 'UTC' });
}
