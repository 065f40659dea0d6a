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
}
