import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/layout';
import type { SettingStates } from '@/lib/supabase/serverSettings';

import { WelcomeScreen } from './WelcomeScreen';

const settingGuides = [
  {
    setting: 'supabaseUrl',
    title: 'Project URL',
    variable: 'EXPO_PUBLIC_SUPABASE_URL',
    hint: 'The whole address, beginning with https://',
  },
  {
    setting: 'supabaseAnonKey',
    title: 'Publishable key',
    variable: 'EXPO_PUBLIC_SUPABASE_ANON_KEY',
    hint: 'Also called the anon key. Never use the secret key.',
  },
] as const;

const badges = {
  set: { label: 'Set', tone: 'success' },
  missing: { label: 'Missing', tone: 'error' },
  malformed: { label: 'Not valid', tone: 'error' },
} as const;

export function MissingSettings({ states }: { states: SettingStates }): ReactNode {
  return (
    <WelcomeScreen heading="This build needs its server settings.">
      {settingGuides.map(({ setting, title, variable, hint }) => (
        <Card key={setting} style={styles.card}>
          <View style={styles.titleRow}>
            <AppText variant="row" style={styles.title}>
              {title}
            </AppText>
            <Badge {...badges[states[setting]]} />
          </View>
          <AppText selectable tone="accent" style={styles.variable}>
            {variable}
          </AppText>
          <AppText variant="detail" tone="second">
            {hint}
          </AppText>
        </Card>
      ))}
      <AppText tone="second" style={styles.nextStep}>
        Copy .env.example to .env, fill in both from your Supabase project’s API settings, then
        build the app again.
      </AppText>
    </WelcomeScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.row },
  title: { flex: 1 },
  variable: { fontSize: 12, fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
  nextStep: { marginTop: spacing.row, textAlign: 'center' },
});
