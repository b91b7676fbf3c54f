export const LIMITS = {
  handleLength: { min: 3, max: 20 },
  displayNameLength: { min: 1, max: 40 },
  bioLength: { min: 0, max: 160 },
  dishNameLength: { min: 2, max: 80 },
  placeNameLength: { min: 1, max: 80 },
  addressLength: { min: 0, max: 160 },
  cityLength: { min: 0, max: 80 },
  postalCodeLength: { min: 0, max: 12 },
  noteLength: { min: 0, max: 500 },
  listTitleLength: { min: 1, max: 60 },
  listDescriptionLength: { min: 0, max: 300 },
  reportCommentLength: { min: 0, max: 500 },
  searchTextLength: { min: 0, max: 100 },
  maxPrice: 10_000,
  maxListItems: 100,
  maxListsPerUser: 50,
  podiumSize: 3,
  defaultPageSize: 20,
  maxPageSize: 50,
  maxJsonBytes: 64 * 1024,
  maxPhotoBytes: 20 * 1024 * 1024,
  maxPhotoPixels: 110_000_000,
  similarPlaceRadiusKm: 0.05,
  requestTimeoutMs: 15_000,
} as const;

export const SIGN_IN_CODE = {
  digitCount: 6,
  lifetimeMinutes: 10,
  maxAttempts: 5,
  resendDelaySeconds: 30,
  maxDailyFailures: 30,
} as const;

export const SEARCH_RADII_KM = [1, 5, 10, 25] as const;
export const DEFAULT_RADIUS_KM = 5;
export const MAX_RADIUS_KM = 25;
