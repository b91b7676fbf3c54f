import { accountEndpoints, accountErrors } from './accounts';
import { feedEndpoints } from './feed';
import { languageEndpoints, languageErrors } from './language';
import { legalEndpoints } from './legal';
import { listEndpoints, listErrors } from './lists';
import { moderationEndpoints, moderationErrors } from './moderation';
import { peopleEndpoints, peopleErrors } from './people';
import { placeEndpoints, placeErrors } from './places';
import { reviewEndpoints, reviewErrors } from './reviews';
import { searchEndpoints } from './search';
import { systemEndpoints, systemErrors } from './system';

export * from './accounts';
export * from './definition';
export * from './feed';
export * from './legal';
export * from './lists';
export * from './moderation';
export * from './people';
export * from './places';
export * from './reviews';
export * from './search';
export * from './system';

export const endpoints = {
  ...systemEndpoints,
  ...accountEndpoints,
  ...placeEndpoints,
  ...searchEndpoints,
  ...reviewEndpoints,
  ...languageEndpoints,
  ...peopleEndpoints,
  ...feedEndpoints,
  ...listEndpoints,
  ...moderationEndpoints,
  ...legalEndpoints,
};

/** `{name}` in a message is replaced with that key of the error's `details`. */
export const ERRORS = {
  ...systemErrors,
  ...accountErrors,
  ...placeErrors,
  ...reviewErrors,
  ...languageErrors,
  ...peopleErrors,
  ...listErrors,
  ...moderationErrors,
};
export type ErrorCode = keyof typeof ERRORS;
