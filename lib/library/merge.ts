import stringify from 'safe-stable-stringify';

export interface FieldMerge<Fields> {
  merged: Fields;
  /** The fields that both sides changed to different values. `merged` has the edited value. */
  conflictingFields: string[];
}

export function isEqual(first: unknown, second: unknown): boolean {
  return stringify(first) === stringify(second);
}

/**
 * Three-way merge: applies to `current` each field that differs between `base` and `edited`. An
 * absent field equals an undefined one, an array is one value, and `updatedAt` is not compared.
 */
export function mergeFields<Fields extends object>(
  base: Fields,
  edited: Fields,
  current: Fields,
): FieldMerge<Fields> {
  const merged = { ...current };
  const conflictingFields: string[] = [];
  for (const field of Object.keys({ ...base, ...edited }) as (keyof Fields & string)[]) {
    if (field === 'updatedAt' || isEqual(edited[field], base[field])) continue;
    merged[field] = edited[field];
    if (!isEqual(current[field], base[field]) && !isEqual(current[field], edited[field])) {
      conflictingFields.push(field);
    }
  }
  return { merged, conflictingFields };
}
