import { lyricsBodyProblem } from '@shared/lyricsBodyProblem';
import { recordSchemas, type RecordKind, type RecordOf } from '@shared/records';
import { ensureString } from 'ensure-string';
import * as z from 'zod';

import { formatSize } from '@/lib/audio/formatSize';
import { bodyFromPlainText } from '@/lib/lyrics/plainText';

import { PackageFileError } from './packageError';

export type JsonObject = Record<string, unknown>;

const jsonObjectSchema = z.looseObject({});
const timestampPattern = /^(\d{4}-\d\d-\d\d)(?:[T ]([\d:.]+)(?:Z|([+-]\d\d):?(\d\d)?)?)?$/;
const derivedFields = ['pages', 'localUri'];
const serializedDocument = /^\s*\{\s*"(type|content)"\s*:/;
// The server's size limit for a record, not counting a lyrics body.
const maxRecordBytes = 64 * 1024;
// `JSON.stringify` escapes NUL and lone surrogates this way, and Postgres rejects both.
const unstorableEscape = /\\u(0000|d[89a-f])/;

const typeLabels: Record<string, string> = {
  string: 'text in double quotes',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list in square brackets',
};
const formatLabels: Record<string, string> = {
  date: 'a date such as 2027-01-15',
  datetime: 'a time such as 2027-01-15T20:30:00Z',
  url: 'a web address that starts with https://',
  sha256_hex: 'the track’s SHA-256 in 64 hex digits, or be left out',
};

function describeIssue(issue: z.core.$ZodIssue): string {
  if (issue.code === 'invalid_type') {
    if (issue.input === undefined) return 'This field is missing or empty.';
    return `This must be ${typeLabels[issue.expected] ?? issue.expected}.`;
  }
  const formatLabel = issue.code === 'invalid_format' && formatLabels[issue.format];
  return formatLabel ? `This must be ${formatLabel}.` : issue.message;
}

export function parseJsonObject(path: string, bytes: Uint8Array): JsonObject {
  const text = ensureString(bytes);
  try {
    return jsonObjectSchema.parse(JSON.parse(text));
  } catch (error) {
    const reason =
      error instanceof SyntaxError
        ? `This file is not valid JSON (${error.message.replace(/\s+/g, ' ')}).`
        : 'This file must hold one item, in curly brackets.';
    throw new PackageFileError(path, reason);
  }
}

/** Drops derived fields, and the `null` or `""` with which people write "no value". */
export function omitUnsetFields(kind: RecordKind, fields: JsonObject): JsonObject {
  const fieldSchemas = new Map<string, z.ZodType>(Object.entries(recordSchemas[kind].shape));
  const isUnset = (name: string, value: unknown): boolean =>
    (value === null || value === '') && fieldSchemas.get(name)?.safeParse(value).success === false;
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) => !derivedFields.includes(name) && !isUnset(name, value),
    ),
  );
}

/** Unknown fields are preserved, so they must not make the record impossible to sync. */
function assertStorable(path: string, fields: JsonObject): void {
  let totalBytes = 0;
  for (const [name, value] of Object.entries(fields)) {
    const json = JSON.stringify({ [name]: value });
    if (unstorableEscape.test(json.replaceAll('\\\\', ''))) {
      throw new PackageFileError(path, 'This holds a character that cannot be stored.', name);
    }
    totalBytes += new TextEncoder().encode(json).length;
    if (totalBytes > maxRecordBytes) {
      const reason = `This takes the item over the ${formatSize(maxRecordBytes)} limit.`;
      throw new PackageFileError(path, reason, name);
    }
  }
}

/** Converts the common ISO 8601 variants to the schema's format. A missing offset means UTC. */
function normalizeTimestamp(value: unknown): unknown {
  const match = typeof value === 'string' && timestampPattern.exec(value);
  if (!match) return value;
  const [, date, time = '00:00', offsetHours, offsetMinutes = '00'] = match;
  const seconds = /^\d\d:\d\d$/.test(time) ? ':00' : '';
  const offset = offsetHours ? `${offsetHours}:${offsetMinutes}` : 'Z';
  return `${date}T${time}${seconds}${offset}`;
}

function parseLyricsBody(path: string, text: string): string {
  const body = serializedDocument.test(text) ? text : bodyFromPlainText(text);
  const problem = lyricsBodyProblem(body);
  if (problem) throw new PackageFileError(path, problem, 'body');
  return body;
}

/** Validates `fields` as a record of `kind`. Throws a `PackageFileError` for the first bad field. */
export function parseRecord<Kind extends RecordKind>(
  kind: Kind,
  path: string,
  fields: JsonObject,
): RecordOf<Kind> {
  const updatedAt = normalizeTimestamp(fields.updatedAt);
  const schema: z.ZodType<JsonObject> = recordSchemas[kind];
  const result = schema.safeParse({ ...fields, updatedAt }, { reportInput: true });
  const [issue] = result.error?.issues ?? [];
  if (issue) throw new PackageFileError(path, describeIssue(issue), z.core.toDotPath(issue.path));

  const record = { ...result.data };
  if (kind === 'lyrics') record.body = parseLyricsBody(path, String(record.body));
  assertStorable(path, kind === 'lyrics' ? { ...record, body: undefined } : record);
  return record as RecordOf<Kind>;
}
