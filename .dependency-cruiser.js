// A server module may import only the modules before it.
const MODULE_ORDER = [
  'accounts',
  'workspaces',
  'files',
  'notifications',
  'credits',
  'referrals',
  'contacts',
  'contactImports',
  'mailingLists',
  'calendar',
  'rota',
  'booking',
  'designs',
  'campaigns',
  'agreements',
  'sites',
  'pressKits',
  'focus',
  'agent',
];

function forbidImport(name, from, to) {
  return { name, severity: 'error', from, to };
}

const moduleOrderRules = MODULE_ORDER.slice(0, -1).map((name, index) =>
  forbidImport(
    `${name}-imports-only-earlier-modules`,
    { path: `^server/src/modules/${name}/` },
    {
      path: `^server/src/modules/(${MODULE_ORDER.slice(index + 1).join('|')})/`,
    },
  ),
);

module.exports = {
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
  forbidden: [
    forbidImport(
      'no-cycles',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    forbidImport(
      'product-excludes-stand-ins',
      { pathNot: '^(dev|test|bench)/' },
      { path: '^(dev|test|bench)/' },
    ),
    forbidImport(
      'core-is-independent',
      { path: '^core/' },
      { pathNot: '^core/|node_modules/(zod|dayjs|axios)/' },
    ),
    forbidImport(
      'app-excludes-platforms',
      { path: '^(src/|App)' },
      { path: '^(server|phone|web)/' },
    ),
    forbidImport(
      'phone-excludes-web-and-server',
      { path: '^phone/' },
      { path: '^(server|web)/' },
    ),
    forbidImport(
      'web-excludes-phone-and-server',
      { path: '^web/' },
      { path: '^(server|phone)/' },
    ),
    forbidImport(
      'server-excludes-app',
      { path: '^server/' },
      { path: '^(src|phone|web)/' },
    ),
    forbidImport(
      'platform-excludes-modules',
      { path: '^server/src/platform/' },
      { path: '^server/src/(modules|flows)/' },
    ),
    forbidImport(
      'modules-exclude-flows',
      { path: '^server/src/modules/' },
      { path: '^server/src/flows/' },
    ),
    forbidImport(
      'modules-use-index',
      { path: '^server/src/modules/([^/]+)/', pathNot: 'tables\\.ts$' },
      {
        path: '^server/src/modules/',
        pathNot: '^server/src/modules/($1/|[^/]+/index\\.ts$)',
      },
    ),
    forbidImport(
      'flows-use-index',
      { path: '^server/src/flows/', pathNot: 'tables\\.ts$' },
      {
        path: '^server/src/modules/',
        pathNot: '^server/src/modules/[^/]+/index\\.ts$',
      },
    ),
    ...moduleOrderRules,
  ],
};
