import Upload from 'lucide-react-native/icons/upload';
import type { CSSProperties, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, paperPalette } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useFileDrop } from '@/hooks/useFileDrop';

import type { DropZoneProps } from './DropZone';
import { EmptyState } from './EmptyState';

export function DropZone({ title, hint, onDrop, children }: DropZoneProps): ReactNode {
  const { getRootProps, isDragActive } = useFileDrop(onDrop);

  // A div, because react-native-web's View does not forward drag events.
  return (
    <div {...getRootProps({ style: rootStyle })}>
      {children}
      {isDragActive && (
        <View style={styles.overlay}>
          <View style={styles.outline}>
            <EmptyState icon={Upload} title={title} hint={hint} />
          </View>
        </View>
      )}
    </div>
  );
}

const rootStyle: CSSProperties = {
  position: 'relative',
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    padding: spacing.gutter,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
  outline: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.hero,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.crimson,
    backgroundColor: paperPalette.card,
  },
});
