import { recordSchemas, type RecordKind } from '@shared/records';
import type * as z from 'zod';

import type { Library } from './library';
import { appendNameSuffix, nameOf, normalizeName } from './names';

/** The kinds that the band names. An audio record keeps its file name, which need not be unique. */
export type NamedKind = Exclude<RecordKind, 'audio'>;

export interface NameCandidate {
  /** The record that takes the name; absent for one that has no id yet. */
  id?: string;
  name: string;
  /** Tells a duplicate apart in the suggested name. */
  artist?: string;
}

export interface NameError {
  message: string;
  /** An unused name to offer; absent unless the name is a duplicate. */
  suggestion?: string;
}

const nameSchemas = {
  song: recordSchemas.song.shape.title,
  lyrics: recordSchemas.lyrics.shape.title,
  setlist: recordSchemas.setlist.shape.name,
  autoturn: recordSchemas.autoturn.shape.name,
};

const kindLabels: Record<NamedKind, string> = {
  song: 'a song',
  lyrics: 'lyrics',
  setlist: 'a setlist',
  autoturn: 'an auto-turn',
};

function isNameTaken(library: Library, kind: NamedKind, { id, name }: NameCandidate): boolean {
  return library.findIdsByName(kind, name).some((otherId) => otherId !== id);
}

/** Returns the first unused of "name", "name (artist)", "name (2)", "name (3)" and so on. */
export function createUniqueName(
  library: Library,
  kind: NamedKind,
  { id, name, artist }: NameCandidate,
): string {
  const isTaken = (candidate: string): boolean =>
    isNameTaken(library, kind, { id, name: candidate });

  let uniqueName = name.trim();
  if (isTaken(uniqueName) && artist?.trim()) uniqueName = appendNameSuffix(kind, name, artist);
  for (let number = 2; isTaken(uniqueName); number += 1) {
    uniqueName = appendNameSuffix(kind, name, String(number));
  }
  return uniqueName;
}

/**
 * Rejects an empty, overlong or duplicate name. Sync and import can leave two records with one
 * name, so the name that a record already has is always accepted.
 */
export function validateName(
  library: Library,
  kind: NamedKind,
  candidate: NameCandidate,
): NameError | undefined {
  const { data: name, error } = nameSchemas[kind].safeParse(candidate.name);
  if (error) return { message: error.issues.map((issue) => issue.message).join(' ') };

  const stored = library.getEntry(kind, candidate.id)?.record;
  const isUnchanged = stored && normalizeName(nameOf(kind, stored)) === normalizeName(name);
  if (isUnchanged || !isNameTaken(library, kind, { ...candidate, name })) return undefined;

  return {
    message: `You already have ${kindLabels[kind]} called “${name}”.`,
    suggestion: createUniqueName(library, kind, { ...candidate, name }),
  };
}

interface NameValidator<Value> {
  /** A `superRefine` callback that reports the error of `validateName`. */
  refineName: (value: Value, context: z.RefinementCtx) => void;
  /** Returns an unused name if the name in `value` is a duplicate. */
  getSuggestion: (value: Value) => string | undefined;
}

/** Adapts `validateName` to a form. `path` locates the name field when `Value` is the whole form. */
export function createNameValidator<Value>(
  library: Library,
  kind: NamedKind,
  getCandidate: (value: Value) => NameCandidate,
  path: readonly string[] = [],
): NameValidator<Value> {
  return {
    refineName(value, context): void {
      const error = validateName(library, kind, getCandidate(value));
      if (error) context.addIssue({ code: 'custom', path: [...path], message: error.message });
    },
    getSuggestion: (value) => validateName(library, kind, getCandidate(value))?.suggestion,
  };
}
