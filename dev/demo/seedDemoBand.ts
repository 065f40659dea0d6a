import type { TestLogin } from '@/dev/logins';
import { ScriptFailure } from '@/dev/script';
import { SyncTestDevice } from '@/dev/testing/syncTestDevice';
import { TestDevice } from '@/dev/testing/testDevice';
import { getErrorCode } from '@/lib/account/accountError';
import { createAccount, signIn } from '@/lib/account/authentication';
import type { Library } from '@/lib/library/library';

import { encodeTrack, hasFfmpeg } from './encodeTrack';
import { saveDemoLibrary } from './saveDemoLibrary';

async function signUpOrSignIn({ username, password }: TestLogin): Promise<TestDevice> {
  // `TestDevice` takes its server from `supabase status`, never from the app's settings.
  const device = new TestDevice();
  const credentials = { bandName: username, password };
  try {
    await signIn(device.store, credentials);
    return device;
  } catch (error) {
    if (getErrorCode(error) !== 'wrongCredentials') throw error;
  }
  await createAccount(device.store, credentials).catch((error: unknown) => {
    if (getErrorCode(error) !== 'nameTaken') throw error;
    throw new ScriptFailure(
      `The band "${username}" exists with another password. In the app, change its password to "${password}" or delete the account.`,
    );
  });
  return device;
}

/** Uploads the demo library to the band of `login` on the local emulator, creating it if needed. */
export async function seedDemoBand(login: TestLogin): Promise<Library> {
  const device = await SyncTestDevice.open(await signUpOrSignIn(login));
  const { library, trackStore } = device;
  await device.sync();
  await saveDemoLibrary({
    library,
    trackStore,
    encodeTrack: hasFfmpeg() ? encodeTrack : undefined,
  });

  const results = await device.sync();
  const failure = results.find(({ outcome }) => outcome === 'failed' || outcome === 'rejected');
  if (failure) throw new ScriptFailure(`Sync failed for "${failure.name}": ${failure.message}`);
  return library;
}
