// Which folder may import which, as ESLint rules. docs/architecture.md has the same table in words.

/** Matches a relative or `@/` import that reaches into one of these top-level folders. */
const folders = (...names) => `^(\\.\\./|@/)+(src/)?(${names.join('|')})(/|$)`;
const packages = (...names) => `^(${names.join('|')})(/|$)`;

const forbid = (regex, message, allowTypeImports = false) => ({ regex, message, allowTypeImports });

const layer = (files, ...patterns) => ({
  files,
  ignores: ['**/__tests__/**'],
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

const ENTRANCES = ['routes', 'middleware', 'socket', 'jobs', 'app', 'server', 'cli'];
const DATABASE_LIBRARIES = packages('drizzle-orm', 'pg', '@electric-sql');

export const layerRules = [
  layer(
    ['shared/src/**'],
    forbid(
      '^(?!\\.|zod$|date-fns)',
      'shared runs on the server and on phones, and does no I/O: only zod and date-fns.',
    ),
  ),
  layer(
    ['backend/src/{config,utils,db}/**'],
    forbid(
      folders('gateways', 'views', 'services', ...ENTRANCES),
      'This is the bottom layer. Code that needs more belongs in services/.',
    ),
  ),
  layer(
    ['backend/src/gateways/**'],
    forbid(
      folders('db', 'views', 'services', ...ENTRANCES),
      'A gateway only talks to the outside. Let a service load the data and hand it in.',
    ),
  ),
  layer(
    ['backend/src/views/**'],
    forbid(
      folders('db', 'gateways', 'services', ...ENTRANCES),
      'A view is data in, bytes out. Declare its input here and let a service fill it.',
    ),
  ),
  layer(
    ['backend/src/services/**'],
    forbid(folders(...ENTRANCES), 'Routes, sockets and jobs call services, never the reverse.'),
    forbid(
      packages('express', 'socket\\.io', 'nodemailer'),
      'A service knows no transport. HTTP belongs in routes/; use the gateways on the context.',
    ),
  ),
  layer(
    ['backend/src/{routes,middleware,socket,jobs}/**'],
    forbid(
      `${folders('db')}|${DATABASE_LIBRARIES}`,
      'Parse, call one service, answer. Queries belong in services/.',
    ),
  ),
  layer(
    ['app/src/{theme,utils,components}/**'],
    forbid(
      folders('lib', 'stores', 'features'),
      'The UI kit knows no data. Pass it in as props, or move this to features/.',
    ),
  ),
  layer(
    ['app/src/lib/**'],
    forbid(
      folders('stores', 'features', 'components'),
      'lib lies below the stores and features. Take what is needed as an argument.',
    ),
  ),
  layer(
    ['app/src/stores/**'],
    forbid(folders('features', 'components'), 'A store uses lib. Screens belong in features/.'),
  ),
  layer(
    ['app/src/features/**'],
    forbid(
      '^(@/features|\\.\\./\\.\\.)/[^./]+/services(/|$)',
      "Reach another feature through its hooks or components. Import a feature's own services as ../services.",
    ),
  ),
  layer(
    ['app/app/**'],
    forbid(
      `${folders('lib', 'stores')}|/services/`,
      'A route is a few lines that show a screen. Put the rest in features/.',
    ),
  ),
  layer(
    ['e2e/**', 'bench/**'],
    forbid(
      `backend/src/(?!__tests__/support|app$|config/settings$)|app/src/|${DATABASE_LIBRARIES}`,
      'This sees the product from outside: a browser, HTTP and SMTP.',
    ),
  ),
];
