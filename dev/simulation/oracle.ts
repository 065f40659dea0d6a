import type { Library } from '@/lib/library/library';
import { isEqual } from '@/lib/library/merge';

// A token is a 12-digit number, so that it fits a text, a cue time and the last group of a UUID.
const firstToken = 777_777_000_000;
const tokenPattern = /777777\d{6}/g;

function listTokens(record: object): number[] {
  return JSON.stringify(record).match(tokenPattern)?.map(Number) ?? [];
}

/** The row keys of the live records that contain each token. */
function indexTokens(library: Library): Map<number, Set<string>> {
  const keysByToken = new Map<number, Set<string>>();
  for (const [key, { kind, record }] of library.entries) {
    // An attached track counts only while a song links to it.
    if (record.deleted || kind === 'audio') continue;
    for (const token of listTokens(record)) {
      keysByToken.set(token, (keysByToken.get(token) ?? new Set<string>()).add(key));
    }
  }
  return keysByToken;
}

/** The row keys of the live conflict copies that hold the same tokens as their live original. */
function findDuplicateCopyKeys(library: Library): Set<string> {
  const keys = new Set<string>();
  for (const [key, { kind, record }] of library.entries) {
    const original = !record.deleted && library.get(kind, record.conflictOf);
    if (original && isEqual(listTokens(record).sort(), listTokens(original).sort())) keys.add(key);
  }
  return keys;
}

/**
 * Derives the expected end state from user actions alone. Each edit writes a unique token, which
 * must end in a live record unless a user who could see it overwrote or deleted it.
 */
export class Oracle {
  /** Songs that were deleted, and that no user ever edits or restores. */
  readonly deletedSongIds = new Set<string>();
  /** The last note written to each song that only one device edits. */
  readonly lastNotesBySongId = new Map<string, string>();
  readonly requiredTokens = new Set<number>();
  private readonly removalKeysByToken = new Map<number, Set<string>>();
  private nextToken = firstToken;

  constructor(private readonly restoresServer: boolean) {}

  createToken(): number {
    this.nextToken += 1;
    this.requiredTokens.add(this.nextToken);
    return this.nextToken;
  }

  /** Runs `action`, and releases the tokens that it removes from `library`. */
  async observeUserAction(library: Library, action: () => Promise<unknown>): Promise<void> {
    const before = indexTokens(library);
    // A restore can undo a conflict's result in the original while its copy exists. The winner
    // replaces the original again later, so removing a token from that copy removes the edit.
    const duplicateKeys = this.restoresServer ? findDuplicateCopyKeys(library) : new Set<string>();
    await action();
    const after = indexTokens(library);

    for (const [token, keys] of before) {
      const removalKeys = this.removalKeysByToken.get(token) ?? new Set();
      for (const key of keys) {
        if (after.get(token)?.has(key)) continue;
        removalKeys.add(key);
        if (duplicateKeys.has(key)) this.requiredTokens.delete(token);
      }
      this.removalKeysByToken.set(token, removalKeys);
      // One user can remove a token from a record while another removes it from that record's copy.
      if (!after.has(token) || removalKeys.size > 1) this.requiredTokens.delete(token);
    }
  }

  findLostEdits(library: Library): string[] {
    const keysByToken = indexTokens(library);
    return [...this.requiredTokens]
      .filter((token) => !keysByToken.has(token))
      .map((token) => `Edit ${token} is in no live record.`);
  }

  findResurrectedSongs(library: Library): string[] {
    return library
      .list('song')
      .filter(({ id, conflictOf }) => this.deletedSongIds.has(conflictOf ?? id))
      .map(({ id }) => `Deleted song ${id} is live.`);
  }

  findSingleWriterErrors(library: Library): string[] {
    const copiedIds = new Set(library.list('song').map(({ conflictOf }) => conflictOf));
    return [...this.lastNotesBySongId].flatMap(([id, note]) => {
      if (copiedIds.has(id)) return `Song ${id} has one writer, but has a conflict copy.`;
      return library.get('song', id)?.note === note ? [] : `Song ${id} lacks its last note.`;
    });
  }
}
