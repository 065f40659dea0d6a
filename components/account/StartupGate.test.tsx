import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { readServerSettings } from '@/lib/supabase/serverSettings';

import { StartupGate } from './StartupGate';

jest.mock('@/services/settings', () => ({}));

const good = { supabaseUrl: 'https://band.example', supabaseAnonKey: 'public-key' };

function startWith(extra) {
  Object.assign(jest.requireMock('@/services/settings'), readServerSettings(extra));
  render(
    <StartupGate>
      <Text>The app</Text>
    </StartupGate>,
  );
}

afterEach(() => delete globalThis.isSecureContext);

it('lets a phone with both settings through', () => {
  startWith(good);
  expect(screen.getByText('The app')).toBeOnTheScreen();
});

it('names the settings, and says what is wrong with each', () => {
  startWith({ supabaseUrl: 'band.example' });
  const shown = screen.getAllByText(/^(EXPO_PUBLIC_\w+|Not valid|Missing|Set|The app)$/);
  expect(shown.map((text) => text.props.children)).toEqual([
    'Not valid',
    'EXPO_PUBLIC_SUPABASE_URL',
    'Missing',
    'EXPO_PUBLIC_SUPABASE_ANON_KEY',
  ]);
});

it('asks for https on an insecure page', () => {
  globalThis.isSecureContext = false;
  startWith(good);
  expect(screen.getByText('This page needs https.')).toBeOnTheScreen();
  expect(screen.queryByText('The app')).toBeNull();
});
