import * as catalog from '@/i18n/catalog';

import { LEGAL_DOCUMENTS } from './documents';

test.each(['privacy', 'terms'] as const)('%s lists the sections of the public page', (name) => {
  const expectedKeys = Object.keys(catalog[name].en)
    .filter((key) => key !== 'title' && key !== 'summary')
    .map((key) => `${name}.${key}`);

  expect(LEGAL_DOCUMENTS[name].sections.map(({ textKey }) => textKey)).toEqual(expectedKeys);
});
