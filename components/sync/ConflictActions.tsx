import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/layout';
import { useConflictAdoption } from '@/hooks/useConflictAdoption';
import type { FileItem } from '@/lib/files/links';

import { ConflictSheet } from './ConflictSheet';

/** The footer of a conflict copy's row. */
export function ConflictActions({ copy }: { copy: FileItem }): ReactNode {
  const adoptCopy = useConflictAdoption(copy);
  // The item and not a flag, because a virtualized list reuses this component for other rows.
  const [comparedCopy, setComparedCopy] = useState<FileItem>();

  return (
    <View style={styles.buttons}>
      <Button
        kind="outline"
        size="compact"
        label="Compare"
        aria-label={`Compare: ${copy.name}`}
        onPress={() => setComparedCopy(copy)}
        style={styles.button}
      />
      <Button
        kind="tinted"
        size="compact"
        label="Use this one"
        aria-label={`Use this one: ${copy.name}`}
        onPress={adoptCopy}
        style={styles.button}
      />
      {comparedCopy && (
        <ConflictSheet copy={comparedCopy} onClose={() => setComparedCopy(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.row },
  button: { flex: 1, maxWidth: 180 },
});
