import * as z from 'zod';

import { memoizeByRecord } from '@/lib/memoizeByRecord';

const compileOnce = memoizeByRecord((schema: z.ZodType) => z.compile(schema));

/** Applies the rules of `schema` several times faster. Each schema is compiled on first use. */
export function getCompiledSchema<Schema extends z.ZodType>(schema: Schema): Schema {
  return compileOnce(schema) as Schema;
}
