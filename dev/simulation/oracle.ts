import type { Library } from '@/lib/library/library';

// A token is a 12-digit number, so that it fits a text, a cue time and the last group of a UUID.
const firstToken = 777_777_000_000;
const tokenPattern = /777777\d{6}/g;

/** The row keys of the live records that contain each token. */
function indexTokens(library: Library): Map<number, Set<string>> {
  const keysByToken = new Map<number, Set<string>>();
  for (const [key, { kind, record }] of library.entries) {
    // An attached track counts only while a song links to it.
    if (record.deleted || kind === 'audio') continue;
    for (const token of JSON.stringify(record).match(tokenPattern)?.map(Number) ?? []) {
      keysByToken.set(token, (keysByToken.get(token) ?? new Set<string>()).add(key));
    }
  }
  return keysByToken;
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

  createToken(): number {
    this.nextToken += 1;
    this.requiredTokens.add(this.nextToken);
    return this.nextToken;
  }

  /** Runs `action`, and releases the tokens that it removes from `library`. */
  async observeUserAction(library: Library, action: () => Promise<unknown>): Promise<void> {
    const before = indexTokens(library);
    await action();
    const after = indexTokens(library);

    for (const [token, keys] of before) {
      const removalKeys = this.removalKeysByToken.get(token) ?? new Set();
      for (const key of keys) if (!after.get(token)?.has(key)) removalKeys.add(key);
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
