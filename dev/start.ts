import { chooseServer } from './chooseServer';
import { exportSite } from './exportApp';
import { script, step } from './script';
import { serveSite } from './serveSite';

const PORT = 8081;
const SITE = '.cache/site';

script(async () => {
  const settings = chooseServer('production');
  step('Web build', () => exportSite(SITE, settings));
  await serveSite(SITE, PORT);
  console.log(`\nFootlines is at http://localhost:${PORT} (Ctrl+C stops it).`);
  console.log(`Band accounts are on ${settings.EXPO_PUBLIC_SUPABASE_URL}`);
});
