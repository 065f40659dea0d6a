import { limits } from '@shared/limits';
import type { AudioFile } from '@shared/records';

import { Refusal } from '@/lib/refusal';

import { formatSize } from './formatSize';
import { formatOfBytes, isAppleLossless, type TrackFormat } from './trackFormat';

/** A file that the band has chosen, not yet checked. */
export interface ChosenFile {
  name: string;
  sizeBytes: number;
  /** Its bytes, and the address of a temporary copy that lasts until `release`. */
  read(): Promise<{ bytes: Uint8Array<ArrayBuffer>; uri: string }>;
  release(): void;
}

export interface TrackProbes {
  sha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  /** Undefined when the file does not play on this device. */
  lengthMs(uri: string): Promise<number | undefined>;
}

/** A file that passed every check. It joins the track store only when its song is saved. */
export interface NewTrack {
  facts: Pick<AudioFile, 'fileName' | 'sizeBytes' | 'durationMs' | 'hash'>;
  format: TrackFormat;
  uri: string;
  release(): void;
}

const EXTENSION = /\.(mp3|m4a)$/i;
const EXPORT_ADVICE = 'Export it again as an mp3, or as an m4a with AAC.';

/** Rejects with a `Refusal` that gives the reason, having released the file. */
export async function checkTrack(file: ChosenFile, probes: TrackProbes): Promise<NewTrack> {
  const { name, sizeBytes, release } = file;
  function refuse(reason: string): never {
    throw new Refusal(`“${name}” ${reason}`);
  }

  try {
    if (!EXTENSION.test(name)) refuse('is not an mp3 or m4a file. Export it as one of those.');
    if (sizeBytes === 0) refuse('is empty. Export or download it again.');
    if (sizeBytes > limits.trackBytes) {
      refuse(`is over the ${formatSize(limits.trackBytes)} limit. Export it at a lower bit rate.`);
    }
    const { bytes, uri } = await file
      .read()
      .catch(() => refuse('could not be read. Copy it to this device, then choose it again.'));
    const format =
      formatOfBytes(bytes) ??
      refuse('does not hold mp3 or m4a audio, despite its name. Export it as one of those.');
    // Rejected even where it plays, because the track syncs to every device of the band.
    if (format === 'm4a' && isAppleLossless(bytes)) {
      refuse(`is Apple Lossless, which many phones and browsers cannot play. ${EXPORT_ADVICE}`);
    }
    const [durationMs, hash] = await Promise.all([probes.lengthMs(uri), probes.sha256(bytes)]);
    if (durationMs === undefined) {
      refuse(`does not play on this device, and may be damaged. ${EXPORT_ADVICE}`);
    }

    const isMisnamed = !name.toLowerCase().endsWith(format);
    const fileName = isMisnamed ? name.replace(EXTENSION, `.${format}`) : name;
    return { facts: { fileName, sizeBytes, durationMs, hash }, format, uri, release };
  } catch (error) {
    release();
    throw error;
  }
}
