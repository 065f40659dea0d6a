import { parseArgs } from 'node:util';

import * as z from 'zod';

import { script, ScriptFailure, secondsSince } from '../script';
import { runSimulation } from './simulation';

function parseCount(name: string, text: string): number {
  const count = z.coerce.number().int().positive().safeParse(text).data;
  if (!count) throw new ScriptFailure(`--${name} must be a positive integer, but is "${text}".`);
  return count;
}

script(async () => {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      operations: { type: 'string', default: '10000' },
      restores: { type: 'boolean', default: false },
    },
  });
  const startMs = performance.now();
  const { errors, eventCounts } = await runSimulation({
    seed: parseCount('seed', values.seed),
    operationCount: parseCount('operations', values.operations),
    restoresServer: values.restores,
  });
  console.table(eventCounts);
  if (errors.length > 0) throw new ScriptFailure(errors.join('\n'));
  console.log(`All devices converged and no edit was lost, in ${secondsSince(startMs)}.`);
});
