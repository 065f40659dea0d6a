import { startEmulator } from '@/dev/emulator';
import { DEMO_LOGIN } from '@/dev/logins';
import { script } from '@/dev/script';
import { countOf } from '@/lib/format';

import { hasFfmpeg } from './encodeTrack';
import { seedDemoBand } from './seedDemoBand';

script(async () => {
  const { EXPO_PUBLIC_SUPABASE_URL: url } = startEmulator();
  console.log('\nGenerating and uploading the demo band…');
  const library = await seedDemoBand(DEMO_LOGIN);

  const songs = countOf(library.list('song').length, 'song');
  const tracks = countOf(library.list('audio').length, 'track');
  const setlists = countOf(library.list('setlist').length, 'setlist');
  console.log(`
The demo band on ${url} has ${songs}, ${tracks} and ${setlists}.

  Band username  ${DEMO_LOGIN.username}
  Password       ${DEMO_LOGIN.password}

Run \`npm start\` with no Supabase settings, sign in, open Sync and press "Sync now".`);
  if (!hasFfmpeg()) {
    console.warn(`
No tracks or cues were generated, because ffmpeg is not on PATH.
Install it (https://ffmpeg.org/download.html) and run \`npm run demo\` again to add them.`);
  }
});
