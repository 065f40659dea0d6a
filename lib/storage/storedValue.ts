import type * as z from 'zod';

import { createListeners } from '@/lib/listeners';

import { writeFailure } from './writeFailure';

export interface TextStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface StoredSnapshot<Value> {
  value: Value;
  isLoaded: boolean;
}

export interface StoredValue<Value> {
  snapshot: () => StoredSnapshot<Value>;
  subscribe: (listener: () => void) => () => void;
  load: () => Promise<void>;
  /** Takes effect at once, and rejects with a `Refusal` if it could not be kept for next time. */
  update: (change: Partial<Value>) => Promise<void>;
}

/**
 * A small settings object kept as JSON under one key. The schema must accept `{}`; give each
 * field a `.catch()` default, so that one damaged field does not reset the others.
 */
export function createStoredValue<Value extends object>(
  storage: TextStorage,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  const { subscribe, notify } = createListeners();
  let current: StoredSnapshot<Value> = { value: schema.parse({}), isLoaded: false };
  let changedHere: Partial<Value> = {};
  let lastWrite: Promise<unknown> = Promise.resolve();

  async function read(): Promise<Value> {
    try {
      return schema.parse(JSON.parse((await storage.getItem(key)) ?? '{}'));
    } catch {
      return current.value;
    }
  }

  async function load(): Promise<void> {
    current = { value: { ...(await read()), ...changedHere }, isLoaded: true };
    notify();
  }

  async function update(change: Partial<Value>): Promise<void> {
    changedHere = { ...changedHere, ...change };
    current = { ...current, value: { ...current.value, ...change } };
    notify();
    // Merged into what is stored now, since another browser tab may have changed other fields.
    const write = lastWrite.then(async () =>
      storage.setItem(key, JSON.stringify({ ...(await read()), ...change })),
    );
    lastWrite = write.catch(() => undefined);
    await write.catch((error: unknown) => Promise.reject(writeFailure(error)));
  }

  return { snapshot: () => current, subscribe, load, update };
}
