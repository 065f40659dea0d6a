import { newAccountSchema, signInSchema } from './credentials';

const valid = { bandName: 'The Night Ferries', password: 'x'.repeat(8) };
const problemWith = (change, schema = newAccountSchema) =>
  schema.safeParse({ ...valid, ...change }).error?.issues[0].message;

describe('a band username', () => {
  it.each(['', '   ', '\u200b\u00a0', '\u3164', '\0'])('is not blank: %j', (bandName) => {
    expect(problemWith({ bandName })).toBe('Enter your band username.');
    expect(problemWith({ bandName }, signInSchema)).toBe('Enter your band username.');
  });

  it('is at most 120 characters', () => {
    expect(problemWith({ bandName: 'a'.repeat(120) })).toBeUndefined();
    expect(problemWith({ bandName: 'a'.repeat(121) })).toBe('Use at most 120 characters.');
  });

  it.each([
    [' Guns N’ Roses ', 'Guns N’ Roses'],
    ['👩‍🎤 MOTÖRHEAD', '👩‍🎤 MOTÖRHEAD'],
    ['Low\0Tide\ud83c', 'Low Tide'],
  ])('keeps the spelling of %j, less what cannot be stored', (bandName, kept) => {
    expect(newAccountSchema.parse({ ...valid, bandName }).bandName).toBe(kept);
  });
});

describe('a password', () => {
  it.each(['x'.repeat(8), 'x'.repeat(72), 'ж'.repeat(36), '🎸'.repeat(18)])(
    'may be %s',
    (password) => expect(problemWith({ password })).toBeUndefined(),
  );

  it.each(['', 'x'.repeat(7), '🎸'.repeat(7)])('is too short as %j', (password) => {
    expect(problemWith({ password })).toBe('Use at least 8 characters.');
  });

  it.each(['x'.repeat(73), 'ж'.repeat(37), '🎸'.repeat(19)])('is too long as %s', (password) => {
    expect(problemWith({ password })).toMatch(/at most 72/);
  });

  it('need only be there to sign in', () => {
    expect(problemWith({ password: 'x' }, signInSchema)).toBeUndefined();
    expect(problemWith({ password: '' }, signInSchema)).toBe('Enter your password.');
  });

  it('keeps its spaces and case, and is composed the same on every keyboard', () => {
    for (const schema of [signInSchema, newAccountSchema]) {
      expect(schema.parse({ ...valid, password: ' Cafe\u0301 xx ' }).password).toBe(
        ' Caf\u00e9 xx ',
      );
    }
  });
});
