import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { CredentialsDraftProvider } from '@/contexts/CredentialsDraftContext';
import { newTestLogin } from '@/dev/logins';
import { AccountError } from '@/lib/account/accountError';

import { CredentialsForm } from './CredentialsForm';

const { username, password } = newTestLogin();

function fillIn(onSubmit, typedPassword = password) {
  render(
    <QueryClientProvider client={new QueryClient()}>
      <CredentialsDraftProvider>
        <CredentialsForm
          isNewAccount
          onSubmit={onSubmit}
          alternative={{ label: 'Back to sign-in', onPress: jest.fn() }}
        />
      </CredentialsDraftProvider>
    </QueryClientProvider>,
  );
  fireEvent.changeText(screen.getByLabelText('Band username'), ` ${username} `);
  fireEvent.changeText(screen.getByLabelText('Password'), typedPassword);
}

const pressGo = () => fireEvent(screen.getByLabelText('Password'), 'submitEditing');

it('sends once, however often the Go key is pressed', async () => {
  const onSubmit = jest.fn().mockResolvedValue(undefined);
  fillIn(onSubmit);
  pressGo();
  pressGo();
  await waitFor(() => expect(screen.getByLabelText('Create band account')).toBeEnabled());
  expect(onSubmit.mock.calls.map(([sent]) => sent)).toEqual([{ bandName: username, password }]);
});

it('sends nothing while a field is wrong', async () => {
  const onSubmit = jest.fn();
  fillIn(onSubmit, 'short');
  pressGo();
  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

it('shows a refusal and keeps what was typed', async () => {
  fillIn(jest.fn().mockRejectedValue(new AccountError('nameTaken')));
  pressGo();
  expect(await screen.findByText(/already taken/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(password);
});
