import spawn from 'cross-spawn';

/** A failure whose message says all there is to say, so no stack trace is printed. */
export class ScriptFailure extends Error {}

/** Runs a program in this terminal and waits for it to succeed. */
export function run(program: string, args: string[], env: Record<string, string> = {}): void {
  const { status, signal, error } = spawn.sync(program, args, {
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  if (status === 0) return;
  const cause = error?.message ?? signal ?? `exit code ${status}`;
  throw new ScriptFailure(`\`${[program, ...args].join(' ')}\` failed (${cause}).`);
}

export function secondsSince(startMs: number): string {
  return `${((performance.now() - startMs) / 1000).toFixed(1)} s`;
}

/** Announces a piece of work, then says how it ended and how long it took. */
export function step<Result>(title: string, work: () => Result): Result {
  console.log(`\n▶ ${title}`);
  const startMs = performance.now();
  try {
    const result = work();
    console.log(`✓ ${title}: ${secondsSince(startMs)}`);
    return result;
  } catch (error) {
    console.log(`✗ ${title}: ${secondsSince(startMs)}`);
    throw error;
  }
}

/** The choices that the command line names, or else the usual ones, in the order of `choices`. */
export function namedInArguments<Choice>(
  noun: string,
  choices: Record<string, Choice>,
  usual = Object.keys(choices),
): [name: string, choice: Choice][] {
  const names = Object.keys(choices);
  const asked = process.argv.slice(2);
  const unknown = asked.find((name) => !names.includes(name));
  if (unknown !== undefined) {
    throw new ScriptFailure(`There is no ${noun} "${unknown}". Choose from ${names.join(', ')}.`);
  }
  const chosen = asked.length > 0 ? asked : usual;
  return Object.entries(choices).filter(([name]) => chosen.includes(name));
}

function reportFailure(error: unknown): void {
  console.error(error instanceof ScriptFailure ? error.message : error);
  process.exitCode = 1;
}

export function script(main: () => void | Promise<void>): void {
  Promise.resolve().then(main).catch(reportFailure);
}
