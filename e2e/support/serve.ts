import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { TEST_SITE } from '@/dev/exportApp';
import { script, ScriptFailure } from '@/dev/script';
import { serveSite } from '@/dev/serveSite';

import { SITE_PORT, SITE_URL } from './site';

script(async () => {
  if (!existsSync(join(TEST_SITE, 'index.html'))) {
    throw new ScriptFailure(`There is no site in ${TEST_SITE}. Run \`npm test -- site\` first.`);
  }
  await serveSite(TEST_SITE, SITE_PORT);
  console.log(`Serving ${TEST_SITE} at ${SITE_URL}`);
});
