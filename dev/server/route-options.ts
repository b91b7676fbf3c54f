/** Routes under /dev need no token and stay out of the OpenAPI document. */
export const DEV_ROUTE_OPTIONS = { config: { access: 'public' }, schema: { hide: true } } as const;
