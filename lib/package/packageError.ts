import { Refusal } from '@/lib/refusal';
import { isDiskFull, writeFailure } from '@/lib/storage/writeFailure';

/** An invalid file in a package. The message reads `songs/a.json, field “title”: reason`. */
export class PackageFileError extends Refusal {
  constructor(path: string, reason: string, field?: string) {
    super(`${path}${field ? `, field “${field}”` : ''}: ${reason}`);
  }
}

/** Converts an error from a zip library into a `Refusal`. */
export function throwUnreadableZip(cause: unknown): never {
  if (isDiskFull(cause)) throw writeFailure(cause);
  const message = 'This file is not a zip, or it is damaged. Download or export it again.';
  throw new Refusal(message, { cause });
}
