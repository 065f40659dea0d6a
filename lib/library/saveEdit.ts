import { Refusal } from '@/lib/refusal';

import { createChange, type Change, type Draft } from './change';
import { createConflictCopy } from './conflictCopy';
import type { Library } from './library';
import { refreshLinks } from './linkUpdates';
import { mergeFields } from './merge';
import { validateName, type NamedKind } from './nameRule';
import { nameOf } from './names';
import { planRestore } from './restore';

export interface Edit<Kind extends NamedKind> {
  kind: Kind;
  /** The version that the editor loaded or last saved; undefined for a new record. */
  base: Draft<Kind> | undefined;
  /** The editor's values. An omitted field is unchanged, and an undefined one is cleared. */
  edited: Partial<Draft<Kind>> & { id: string };
}

export interface EditResult {
  /** What to tell the user when a conflict copy was saved. */
  conflictNotice?: string;
}

interface EditPlan extends EditResult {
  changes: Change[];
}

function planEdit<Kind extends NamedKind>(
  library: Library,
  { kind, base, edited }: Edit<Kind>,
): EditPlan {
  const current = library.getEntry(kind, edited.id)?.record;
  const baseVersion = base ?? current;
  // The schema rejects a new record that lacks a required field.
  const editedVersion = { ...baseVersion, ...edited } as Draft<Kind>;
  // Deleting or restoring a linked record is not an edit, so it must not cause a conflict.
  const refreshVersionLinks = (version: Draft<Kind>): Draft<Kind> =>
    refreshLinks(library, kind, version);
  const { merged, conflictingFields } =
    baseVersion && current
      ? mergeFields(
          refreshVersionLinks(baseVersion),
          refreshVersionLinks(editedVersion),
          refreshVersionLinks(current),
        )
      : { merged: refreshVersionLinks(editedVersion), conflictingFields: [] };

  const nameError = validateName(library, kind, { id: edited.id, name: nameOf(kind, merged) });
  if (nameError) throw new Refusal(nameError.message);

  const changes = current?.deleted
    ? planRestore(library, kind, merged)
    : [createChange(kind, merged)];
  if (!current || conflictingFields.length === 0) return { changes };

  const copy = createConflictCopy(kind, { ...current, deleted: false }, library.entries);
  return {
    changes: [...changes, createChange(kind, copy)],
    conflictNotice: `This was also changed elsewhere. That version is kept as “${nameOf(kind, copy)}”.`,
  };
}

/**
 * Saves an editor's work without undoing what another tab or a sync changed since `edit.base`.
 * Where both changed one field, the edit wins and the other version becomes a conflict copy. A
 * record that was deleted meanwhile is restored. `getRelatedChanges` adds to the same atomic write.
 */
export async function saveEdit<Kind extends NamedKind>(
  library: Library,
  edit: Edit<Kind>,
  getRelatedChanges: (editChanges: readonly Change[]) => readonly Change[] = () => [],
): Promise<EditResult> {
  let conflictNotice: string | undefined;
  await library.update(() => {
    const plan = planEdit(library, edit);
    conflictNotice = plan.conflictNotice;
    return [...plan.changes, ...getRelatedChanges(plan.changes)];
  });
  return { conflictNotice };
}
