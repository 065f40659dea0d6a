import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/layout';
import { useLibrary } from '@/contexts/LibraryContext';
import { useConflictAdoption } from '@/hooks/useConflictAdoption';
import { describeDifferences, type VersionDescription } from '@/lib/files/describeDifferences';
import type { FileItem } from '@/lib/files/links';

interface VersionCardProps {
  title: string;
  version: VersionDescription;
}

function VersionCard({ title, version }: VersionCardProps): ReactNode {
  return (
    <View style={styles.version}>
      <Section title={title}>
        <Card>
          {version.fields.map(({ label, lines }) => (
            <View key={label}>
              <AppText variant="detail" tone="second">
                {label}
              </AppText>
              <AppText selectable>{lines.join('\n') || 'Nothing that the other lacks'}</AppText>
            </View>
          ))}
          <AppText variant="detail" tone="second">
            Saved {dayjs(version.updatedAt).format('ddd D MMM YYYY, HH:mm')}
          </AppText>
        </Card>
      </Section>
    </View>
  );
}

interface ConflictSheetProps {
  copy: FileItem;
  onClose: () => void;
}

/** Compares a conflict copy with the version that is in use. */
export function ConflictSheet({ copy, onClose }: ConflictSheetProps): ReactNode {
  const differences = describeDifferences(useLibrary(), copy.kind, copy.id);
  const adoptCopy = useConflictAdoption(copy);
  if (!differences) return null;

  function closeAndAdopt(): void {
    onClose();
    adoptCopy();
  }

  return (
    <Sheet
      title={copy.name}
      onClose={onClose}
      footer={<Button label="Use this one" onPress={closeAndAdopt} />}
    >
      {differences.original ? (
        <AppText tone="second">
          {differences.copy.fields.length > 0
            ? 'This was changed in two places. Only what differs is shown.'
            : 'The two versions differ only in details such as formatting. Open each in File Manager to see.'}
        </AppText>
      ) : (
        <AppText tone="second">The original was deleted. Using this one brings it back.</AppText>
      )}
      <View style={styles.versions}>
        {differences.original && <VersionCard title="In use now" version={differences.original} />}
        <VersionCard title="This one" version={differences.copy} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  versions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.row },
  // Two columns, except on a phone in portrait.
  version: { flexGrow: 1, flexBasis: 220 },
});
