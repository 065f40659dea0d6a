import type { TrackFormat } from './trackFormat';

/** An address that a player can read until it is released. Never store it: it does not last. */
export interface TrackAddress {
  uri: string;
  release?(): void;
}

/** One band's track files on this device, each found by the SHA-256 of its bytes. */
export interface TrackStore {
  has(hash: string): Promise<boolean>;
  locate(hash: string): Promise<TrackAddress | null>;
  /** Copies in the file at `sourceUri`, whole or not at all. */
  keep(hash: string, format: TrackFormat, sourceUri: string): Promise<void>;
  remove(hash: string): Promise<void>;
  /** Runs `task`, which stores files before their records, with `removeAllExcept` disabled. */
  suspendCleanup<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Removes every file whose hash is not in `hashes`, unless any tab has suspended cleanup. */
  removeAllExcept(hashes: ReadonlySet<string>): Promise<void>;
}
