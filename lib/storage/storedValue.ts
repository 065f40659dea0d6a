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
  /** Reads the stored value. Call it again to pick up writes from another browser tab. */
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
  let unwritten: Partial<Value> = {};
  let operationQueue: Promise<void> = Promise.resolve();

  async function read(): Promise<Value> {
    try {
      return schema.parse(JSON.parse((await storage.getItem(key)) ?? '{}'));
    } catch {
      return current.value;
    }
  }

  // Queued with the writes, so a slow read cannot overwrite a newer value.
  function load(): Promise<void> {
    return (operationQueue = operationQueue.then(async () => {
      current = { value: { ...(await read()), ...unwritten }, isLoaded: true };
      notify();
    }));
  }

  async function update(change: Partial<Value>): Promise<void> {
    const changes = (unwritten = { ...unwritten, ...change });
    current = { ...current, value: { ...current.value, ...change } };
    notify();
    // Merged into what is stored now, since another browser tab may have changed other fields.
    const write = operationQueue.then(async () => {
      await storage.setItem(key, JSON.stringify({ ...(await read()), ...changes }));
      if (unwritten === changes) unwritten = {};
    });
    operationQueue = write.catch(() => undefined);
    await write.catch((error: unknown) => Promise.reject(writeFailure(error)));
  }

  return { snapshot: () => current, subscribe, load, update };
}
