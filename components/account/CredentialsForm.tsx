import { useIsFocused } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { paperPalette } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useCredentialsForm } from '@/hooks/useCredentialsForm';
import type { Credentials, CredentialsSchema } from '@/lib/account/credentials';

import { PasswordField } from './PasswordField';

interface CredentialsFormProps {
  schema: CredentialsSchema;
  /** Tells a password manager whether to fill in a password or suggest one. */
  passwordKind: 'current-password' | 'new-password';
  passwordHint?: string;
  submitLabel: string;
  onSubmit: (credentials: Credentials) => Promise<void>;
  /** Leads to the other of the two forms. */
  alternative: { label: string; onPress: () => void };
}

/** A covered screen stays in the page, where a password manager could fill its hidden fields. */
export function CredentialsForm(props: CredentialsFormProps): ReactNode {
  return useIsFocused() && <VisibleForm {...props} />;
}

function VisibleForm({
  schema,
  passwordKind,
  passwordHint,
  submitLabel,
  onSubmit,
  alternative,
}: CredentialsFormProps): ReactNode {
  const form = useCredentialsForm(schema, onSubmit);
  return (
    <>
      <FormField
        control={form.control}
        name="bandName"
        label="Band username"
        hideLabel
        icon={Users}
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        blurOnSubmit={false}
        onSubmitEditing={form.leaveBandName}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hideLabel
        hint={passwordHint}
        autoComplete={passwordKind}
        enterKeyHint="go"
        blurOnSubmit={false}
        onSubmitEditing={form.submit}
      />
      {!!form.failure && <Banner status="error" message={form.failure} />}
      <Button
        label={submitLabel}
        busy={form.isSubmitting}
        onPress={form.submit}
        style={styles.submit}
      />
      <Button kind="outline" disabled={form.isSubmitting} {...alternative} />
      <View style={styles.promise}>
        <ShieldCheck color={paperPalette.second} size={16} />
        <AppText variant="detail" tone="second" style={styles.promiseText}>
          One login for the band. No e-mail, no names.
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  submit: { marginTop: spacing.row },
  promise: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: spacing.inner,
  },
  promiseText: { flexShrink: 1 },
});
