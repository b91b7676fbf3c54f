const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    {
      ...forbid(
        'no-feature-cycles',
        { path: '^frontend/src/features/[^/]+$' },
        { path: '^frontend/src/features/[^/]+$', circular: true },
      ),
      scope: 'folder',
    },
    forbid('product-excludes-dev', { path: '^(contract|backend|frontend)/' }, { path: '^(dev|test)/' }),
    forbid('contract-is-standalone', { path: '^contract/' }, { path: '^(backend|frontend)/' }),
    forbid('frontend-excludes-backend', { path: '^frontend/' }, { path: '^backend/' }),
    forbid('backend-excludes-frontend', { path: '^backend/' }, { path: '^frontend/' }),
    forbid(
      'only-entry-points-import-adapters',
      {
        path: '^(backend|frontend)/',
        pathNot: '^(frontend/index\\.tsx?|backend/src/main\\.ts|[a-z]+/src/adapters/)',
      },
      { path: '^(backend|frontend)/src/adapters/' },
    ),
    forbid('source-excludes-app', { path: '^frontend/src/' }, { path: '^frontend/app/' }),
    forbid(
      'shared-code-excludes-features',
      { path: '^frontend/src/', pathNot: '^frontend/src/features/' },
      { path: '^frontend/src/features/' },
    ),
    forbid(
      'services-exclude-routes',
      { path: '^backend/src/(services|db)/' },
      { path: '^backend/src/(routes|http)/' },
    ),
    forbid('db-excludes-services', { path: '^backend/src/db/' }, { path: '^backend/src/services/' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '(^|/)(node_modules|dist|\\.expo|\\.data)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
