import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Tappable } from '@/components/ui/Tappable';
import { radii, spacing } from '@/constants/layout';
import { useLibrary } from '@/contexts/LibraryContext';
import { findLinkedItems, type FileItem } from '@/lib/files/links';

import type { FileAction } from './fileActions';
import { fileKinds, openEditor } from './fileKinds';

// The sheet is not virtualized, and a setlist can hold 500 songs.
const MAX_LINK_COUNT = 50;

interface FileSheetProps {
  item: FileItem;
  actions: readonly FileAction[];
  onClose: () => void;
}

/** An item's actions, and the items that it is linked to, each of which opens its editor. */
export function FileSheet({ item, actions, onClose }: FileSheetProps): ReactNode {
  const linkedItems = findLinkedItems(useLibrary(), item);
  const hiddenCount = linkedItems.length - MAX_LINK_COUNT;

  function closeAndRun(action: FileAction['onPress'], target: FileItem): void {
    onClose();
    action(target);
  }

  return (
    <Sheet title={item.name} onClose={onClose}>
      <View style={styles.actions}>
        {actions.map(({ label, icon, onPress }) => (
          <Tappable key={label} onPress={() => closeAndRun(onPress, item)} style={styles.action}>
            <Card style={styles.actionCard}>
              <IconTile icon={icon} />
              <AppText variant="control">{label}</AppText>
            </Card>
          </Tappable>
        ))}
      </View>
      {linkedItems.length > 0 && (
        <Section title="Linked to">
          {linkedItems.slice(0, MAX_LINK_COUNT).map((linked) => (
            <MenuRow
              key={`${linked.kind}/${linked.id}`}
              icon={fileKinds[linked.kind].icon}
              iconTone="second"
              title={linked.name}
              detail={fileKinds[linked.kind].itemLabel}
              chevron
              onPress={() => closeAndRun(openEditor, linked)}
            />
          ))}
          {hiddenCount > 0 && <AppText tone="second">and {hiddenCount} more</AppText>}
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.row },
  action: { flexGrow: 1, minWidth: 72, borderRadius: radii.row },
  actionCard: { alignItems: 'center', gap: spacing.row, padding: spacing.inner },
});
