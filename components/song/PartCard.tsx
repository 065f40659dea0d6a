import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { paperPalette, tint } from '@/constants/colors';
import { spacing } from '@/constants/layout';

interface PartCardProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  detail: string;
  /** The song does not have this part yet. */
  vacant?: boolean;
  actions?: ReactNode;
}

/** One part of a song in its editor: the track, the lyrics or the auto-turn. */
export function PartCard({
  icon,
  title,
  detail,
  vacant,
  actions,
  children,
}: PartCardProps): ReactNode {
  return (
    <Card style={vacant && styles.vacant}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={vacant ? 'muted' : 'accent'} />
        <View style={styles.text}>
          <AppText variant="row" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="detail" tone="second" numberOfLines={vacant ? undefined : 2}>
            {detail}
          </AppText>
        </View>
      </View>
      {children}
      {!!actions && <View style={styles.actions}>{actions}</View>}
    </Card>
  );
}

const dashes = tint(paperPalette.outline, 0.6);

const styles = StyleSheet.create({
  vacant: { borderStyle: 'dashed', borderColor: dashes, borderTopColor: dashes },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.inner },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.row },
});
