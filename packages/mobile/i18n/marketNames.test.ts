import { readFileSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/lib/format/languages';

import { CATALOGS } from './catalogs';

const SERVER_CATALOG_DIRECTORY = path.join(__dirname, '../../server/src/tickertile/push/catalogs');

it.each(LANGUAGES)('gives markets the same %s names in notifications as in the app', (language) => {
  const catalogPath = path.join(SERVER_CATALOG_DIRECTORY, `${language}.json`);
  const serverCatalog = JSON.parse(readFileSync(catalogPath, 'utf8')) as { markets: unknown };
  expect(CATALOGS[language]).toHaveProperty('market.names', serverCatalog.markets);
});
