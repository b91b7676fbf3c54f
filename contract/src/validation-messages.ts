import type { z } from 'zod';
import type { Language, LocalizedText } from './enums';

/** Fields that users fill in. Any other field is named by its key, which only API callers see. */
const FIELD_LABELS: Record<string, LocalizedText> = {
  '': { en: 'Request', es: 'Petición' },
  address: { en: 'Address', es: 'Dirección' },
  bio: { en: 'Bio', es: 'Biografía' },
  city: { en: 'City', es: 'Ciudad' },
  code: { en: 'Code', es: 'Código' },
  comment: { en: 'Comment', es: 'Comentario' },
  cuisine: { en: 'Cuisine', es: 'Cocina' },
  currency: { en: 'Currency', es: 'Moneda' },
  description: { en: 'Description', es: 'Descripción' },
  dishIds: { en: 'Dishes', es: 'Platos' },
  dishName: { en: 'Dish name', es: 'Nombre del plato' },
  displayName: { en: 'Name', es: 'Nombre' },
  email: { en: 'Email', es: 'Correo' },
  handle: { en: 'Handle', es: 'Nombre de usuario' },
  lat: { en: 'Latitude', es: 'Latitud' },
  lng: { en: 'Longitude', es: 'Longitud' },
  mediaId: { en: 'Photo', es: 'Foto' },
  name: { en: 'Name', es: 'Nombre' },
  note: { en: 'Note', es: 'Nota' },
  phone: { en: 'Phone', es: 'Teléfono' },
  placeId: { en: 'Place', es: 'Sitio' },
  postalCode: { en: 'Postal code', es: 'Código postal' },
  price: { en: 'Price', es: 'Precio' },
  q: { en: 'Search text', es: 'Texto de búsqueda' },
  radius: { en: 'Radius', es: 'Radio' },
  reason: { en: 'Reason', es: 'Motivo' },
  title: { en: 'Title', es: 'Título' },
  verdict: { en: 'Verdict', es: 'Veredicto' },
};

const REQUIRED: LocalizedText = { en: 'fill this in.', es: 'rellena este campo.' };
const INVALID: LocalizedText = { en: 'missing or not valid.', es: 'falta o no es válido.' };

function describeMaximum({ origin, maximum }: z.core.$ZodIssueTooBig): LocalizedText {
  if (origin === 'string') {
    return { en: `use at most ${maximum} characters.`, es: `usa ${maximum} caracteres como máximo.` };
  }
  return {
    en: `the maximum is ${maximum.toLocaleString('en')}.`,
    es: `el máximo es ${maximum.toLocaleString('es')}.`,
  };
}

function describeMinimum({ origin, minimum }: z.core.$ZodIssueTooSmall): LocalizedText {
  if (origin !== 'string') return { en: `the minimum is ${minimum}.`, es: `el mínimo es ${minimum}.` };
  if (minimum === 1) return REQUIRED;
  return { en: `use at least ${minimum} characters.`, es: `usa al menos ${minimum} caracteres.` };
}

function describeConstraint(issue: z.core.$ZodIssue): LocalizedText {
  if (issue.code === 'too_big') return describeMaximum(issue);
  if (issue.code === 'too_small') return describeMinimum(issue);
  if (issue.code !== 'invalid_value') return INVALID;
  const values = issue.values.join(', ');
  return { en: `must be one of ${values}.`, es: `debe ser uno de ${values}.` };
}

/** Returns the user-facing message of a Zod issue. Forms and the server both use it. */
export function describeIssue(issue: z.core.$ZodIssue, language: Language): string {
  if (issue.code === 'custom' && issue.params?.text) return (issue.params.text as LocalizedText)[language];
  const field = String(issue.path[0] ?? '');
  return `${FIELD_LABELS[field]?.[language] ?? field}: ${describeConstraint(issue)[language]}`;
}
