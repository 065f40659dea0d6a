import { setMaxListeners } from 'node:events';

import type { AccountStore } from '@/lib/account/accountStore';
import { openLibrary, type Library } from '@/lib/library/library';
import { createStoredValue } from '@/lib/storage/storedValue';
import { connectRecordServer } from '@/lib/sync/connectRecordServer';
import { countChanges, type SyncCounts } from '@/lib/sync/countChanges';
import type { ManifestCache } from '@/lib/sync/manifest';
import type { RecordServer } from '@/lib/sync/recordServer';
import { runSync, type SyncOptions } from '@/lib/sync/runSync';
import type { SyncDevice } from '@/lib/sync/syncDevice';
import { addResults, type SyncResult } from '@/lib/sync/syncResult';
import { syncStateSchema } from '@/lib/sync/syncState';
import { createBlobTransport } from '@/lib/sync/tracks/blobTransport';
import { createTrackSync } from '@/lib/sync/tracks/createTrackSync';
import { openNotFoundCache } from '@/lib/sync/tracks/notFoundCache';

import { computeSha256 } from './computeSha256';
import { memoryRecordStore } from './memoryRecordStore';
import { createMemoryTrackStore } from './memoryTrackStore';
import { TestDevice } from './testDevice';

/** Wraps each request for records. `send` passes it to the emulator. */
export type RequestInterceptor = <Response>(
  method: keyof RecordServer,
  send: () => Promise<Response>,
) => Promise<Response>;

interface TestSyncOptions extends Partial<Pick<SyncOptions, 'signal' | 'onProgress'>> {
  intercept?: RequestInterceptor;
}

/** The app's library and sync on in-memory storage, signed in to the local emulator. */
export class SyncTestDevice {
  readonly rows = new Map<string, string>();
  readonly trackStore = createMemoryTrackStore();
  readonly transport = createBlobTransport(async (bytes) => computeSha256(bytes));
  library!: Library;
  clockOffsetMs = 0;
  readClock: () => number = Date.now;
  /** Runs before each write of records or sync state. Throw to fail the write. */
  beforeWrite: () => void = () => undefined;
  private readonly manifestCache: ManifestCache = {};

  private constructor(private readonly testDevice: TestDevice) {}

  /** Creates a band, and returns `deviceCount` devices that are signed in to it. */
  static async createBand(deviceCount: number): Promise<SyncTestDevice[]> {
    const { device: first, credentials } = await TestDevice.createBand();
    const others = await Promise.all(
      Array.from({ length: deviceCount - 1 }, () => TestDevice.signIn(credentials)),
    );
    return Promise.all([first, ...others].map(SyncTestDevice.open));
  }

  /** Opens an empty library for the band that `testDevice` is signed in to. */
  static async open(testDevice: TestDevice): Promise<SyncTestDevice> {
    const device = new SyncTestDevice(testDevice);
    await device.restart();
    return device;
  }

  get account(): AccountStore {
    return this.testDevice.store;
  }

  readonly now = (): number => this.readClock() + this.clockOffsetMs;

  /** Discards the in-memory library, and opens it from storage. */
  async restart(): Promise<void> {
    const store = memoryRecordStore(this.rows);
    const write: typeof store.write = async (rows) => {
      this.beforeWrite();
      await store.write(rows);
    };
    this.library = await openLibrary({ ...store, write }, this.now);
  }

  countChanges(options: TestSyncOptions = {}): Promise<SyncCounts> {
    return countChanges(this.createSyncDevice(options));
  }

  async sync(options: TestSyncOptions = {}): Promise<SyncResult[]> {
    let results: SyncResult[] = [];
    const signal = options.signal ?? new AbortController().signal;
    // Each request adds an abort listener, and Node warns above 10.
    setMaxListeners(Infinity, signal);
    await runSync(this.createSyncDevice(options), {
      signal,
      onProgress: (progress) => options.onProgress?.(progress),
      onResults: (added) => (results = addResults(results, added)),
    });
    return results;
  }

  private createSyncDevice({
    signal,
    intercept = (_, send) => send(),
  }: TestSyncOptions): SyncDevice {
    const { account, library, trackStore, transport, manifestCache, now } = this;
    const { storage } = this.testDevice;
    const { readChanges, readRecords, saveRecords } = connectRecordServer(account, signal);
    const setItem: typeof storage.setItem = async (key, value) => {
      this.beforeWrite();
      await storage.setItem(key, value);
    };
    return {
      library,
      manifestCache,
      now,
      state: createStoredValue({ ...storage, setItem }, 'sync', syncStateSchema),
      tracks: createTrackSync(
        { account, library, trackStore, transport },
        openNotFoundCache(library, storage, 'tracksNotFound'),
      ),
      server: {
        readChanges: (...parameters) => intercept('readChanges', () => readChanges(...parameters)),
        readRecords: (...parameters) => intercept('readRecords', () => readRecords(...parameters)),
        saveRecords: (...parameters) => intercept('saveRecords', () => saveRecords(...parameters)),
      },
    };
  }
}
