import { randomBytes } from 'node:crypto';

import { runningEmulator, startEmulator } from '@/dev/emulator';
import { newTestLogin } from '@/dev/logins';
import { type AccountStorage, sessionKey } from '@/lib/account/accountPlatform';
import { AccountStore } from '@/lib/account/accountStore';
import { createAccount, signIn } from '@/lib/account/authentication';
import type { Credentials } from '@/lib/account/credentials';
import { getLocalBand } from '@/lib/account/localBands';
import type { RecoveryState } from '@/lib/account/recoveryState';
import { clearSyncedHashes } from '@/lib/library/clearSyncedHashes';
import type { RecordStore } from '@/lib/library/recordStore';
import * as api from '@/lib/supabase';
import { createMemoryStorage } from '@/lib/supabase/client';
import { unwrapResponse } from '@/lib/supabase/serverError';

import { memoryRecordStore } from './memoryRecordStore';

// `createClient` requires a WebSocket constructor, which Node 20 lacks. The app never opens one.
if (!('WebSocket' in globalThis)) Object.assign(globalThis, { WebSocket: class {} });

const emulator = runningEmulator() ?? startEmulator();
const settings = {
  supabaseUrl: emulator.EXPO_PUBLIC_SUPABASE_URL,
  supabaseAnonKey: emulator.EXPO_PUBLIC_SUPABASE_ANON_KEY,
};

/** A simulated device: the app's `AccountStore` on in-memory storage, against the local emulator. */
export class TestDevice {
  readonly store: AccountStore;
  private readonly recordStores = new Map<string, RecordStore>();

  /** Pass another device's `storage` to simulate a restart or a second browser tab. */
  constructor(readonly storage: AccountStorage = createMemoryStorage()) {
    this.store = new AccountStore({
      storage,
      loadServerApi: async () => ({ api, settings }),
      resetSyncState: (localId) => clearSyncedHashes(this.getRecordStore(localId)),
      removeBandData: async (localId) => void this.recordStores.delete(localId),
    });
  }

  /** Creates a band with a unique name, and returns the device that created it. */
  static async createBand(): Promise<{ device: TestDevice; credentials: Credentials }> {
    const device = new TestDevice();
    const credentials = createTestCredentials();
    await createAccount(device.store, credentials);
    return { device, credentials };
  }

  static async signIn(credentials: Credentials): Promise<TestDevice> {
    const device = new TestDevice();
    await signIn(device.store, credentials);
    return device;
  }

  get localId(): string {
    return getLocalBand(this.store.record.bands, this.store.requireAccount()).localId;
  }

  get recovery(): RecoveryState {
    return getLocalBand(this.store.record.bands, this.store.requireAccount()).recovery;
  }

  getRecordStore(localId = this.localId): RecordStore {
    const recordStore = this.recordStores.get(localId) ?? memoryRecordStore();
    this.recordStores.set(localId, recordStore);
    return recordStore;
  }

  /** Overwrites fields of the stored session, for example `{ expires_at: 1 }`. */
  async patchSession(fields: object): Promise<void> {
    const session = JSON.parse((await this.storage.getItem(sessionKey)) ?? '{}');
    await this.storage.setItem(sessionKey, JSON.stringify({ ...session, ...fields }));
  }

  /** Uploads `trackCount` one-byte tracks with random names. */
  uploadTracks(trackCount: number): Promise<void> {
    return this.store.callServer(async ({ client, bandId }) => {
      const bucket = client.storage.from('audio');
      for (let index = 0; index < trackCount; index++) {
        const path = `${bandId}/${randomBytes(32).toString('hex')}.mp3`;
        unwrapResponse(await bucket.upload(path, new Uint8Array(1), { contentType: 'audio/mpeg' }));
      }
    });
  }
}

export function createTestCredentials(): Credentials {
  const { username, password } = newTestLogin();
  return { bandName: username, password };
}
