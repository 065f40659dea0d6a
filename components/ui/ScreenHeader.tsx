import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/layout';
import { goBack } from '@/hooks/goBack';
import { useIsLandscapePhone } from '@/hooks/useIsLandscapePhone';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  tab?: boolean;
  action?: ReactNode;
}

export function ScreenHeader({ title, tab, action }: ScreenHeaderProps): ReactNode {
  const isLandscapePhone = useIsLandscapePhone();
  const sideStyle = [styles.side, !!action && styles.actionWidth];
  return (
    <View style={[styles.header, isLandscapePhone && styles.compactHeader]}>
      {!tab && (
        <View style={sideStyle}>
          <IconButton icon={ChevronLeft} label="Back" onPress={goBack} />
        </View>
      )}
      <AppText
        role="heading"
        variant={tab ? 'largeTitle' : 'barTitle'}
        numberOfLines={tab ? 1 : 2}
        style={[styles.title, !tab && styles.centred]}
      >
        {title}
      </AppText>
      <View style={[sideStyle, styles.end]}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.row, minHeight: 72 },
  compactHeader: { minHeight: 56 },
  side: { minWidth: sizes.target, flexDirection: 'row', alignItems: 'center', gap: spacing.row },
  // Both sides are as wide as "Save", which keeps the title centred.
  actionWidth: { minWidth: 68 },
  end: { justifyContent: 'flex-end' },
  // On the web a text is otherwise never narrower than its longest word.
  title: { flex: 1, minWidth: 0 },
  centred: { textAlign: 'center' },
});
