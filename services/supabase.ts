import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SupabaseClient, SupportedStorage } from '@supabase/supabase-js';

import { accountRefusal } from '@/lib/account/accountRefusal';
import { writeFailure } from '@/lib/storage/writeFailure';
import type { ServerSettings } from '@/lib/supabase/serverSettings';

import { settings } from './settings';

const sessionKey = 'footlines/session';

const sessionStore: SupportedStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  setItem: (key, value) =>
    AsyncStorage.setItem(key, value).catch((error: unknown) => Promise.reject(writeFailure(error))),
};

interface Server {
  calls: typeof import('@/lib/supabase');
  client: SupabaseClient;
}

let client: SupabaseClient | undefined;

function requiredSettings(): ServerSettings {
  if (!settings) throw accountRefusal('wrongSetUp');
  return settings;
}

async function loadCalls(): Promise<Server['calls']> {
  try {
    return await import('@/lib/supabase');
  } catch {
    // On the web this import is a download.
    throw accountRefusal('unreachable');
  }
}

/** Loads the SDK on first use, so a signed-in device starts without it. */
export async function openServer(): Promise<Server> {
  const calls = await loadCalls();
  client ??= calls.connect(requiredSettings(), sessionStore, sessionKey);
  return { calls, client };
}

/** Forgets this device's session at once, then tells the server without waiting for it. */
export async function dropSession(): Promise<void> {
  const storedSession = await AsyncStorage.getItem(sessionKey);
  if (storedSession === null) return;
  await AsyncStorage.removeItem(sessionKey);
  loadCalls()
    .then((calls) => calls.revokeSession(requiredSettings(), storedSession))
    // Offline, the server keeps a session whose only tokens have just been thrown away.
    .catch(() => undefined);
}
