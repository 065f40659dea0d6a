import { readServerSettings } from './serverSettings';

const good = { supabaseUrl: 'https://band.example', supabaseAnonKey: 'public-key' };

describe('readServerSettings', () => {
  it.each(['https://band.example', 'http://127.0.0.1:54321', 'http://localhost:8000/supabase/'])(
    'accepts %s, even pasted with spaces',
    (supabaseUrl) => {
      const pasted = { supabaseUrl: ` ${supabaseUrl} `, supabaseAnonKey: 'public-key\n' };
      expect(readServerSettings(pasted).settings).toEqual({ ...good, supabaseUrl });
    },
  );

  it('finds both missing in a build with no config', () => {
    expect(readServerSettings(undefined)).toEqual({
      settings: null,
      settingStates: { supabaseUrl: 'missing', supabaseAnonKey: 'missing' },
    });
  });

  it.each([
    ['supabaseUrl', '', 'missing'],
    ['supabaseUrl', 'band.example', 'malformed'],
    ['supabaseUrl', 'localhost:54321', 'malformed'],
    ['supabaseUrl', 'https:band.example', 'malformed'],
    ['supabaseUrl', 'https://', 'malformed'],
    ['supabaseUrl', 'https://<project>.example', 'malformed'],
    ['supabaseUrl', 'postgresql://band.example/postgres', 'malformed'],
    ['supabaseAnonKey', '  ', 'missing'],
    ['supabaseAnonKey', 'cut short…', 'malformed'],
  ])('calls a %s of %j %s', (name, value, state) => {
    expect(readServerSettings({ ...good, [name]: value })).toEqual({
      settings: null,
      settingStates: { supabaseUrl: 'set', supabaseAnonKey: 'set', [name]: state },
    });
  });
});
