import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ListMusic from 'lucide-react-native/icons/list-music';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/layout';
import { useStage } from '@/contexts/StageContext';
import { goBack } from '@/hooks/goBack';
import { useStageLayout } from '@/hooks/useStageLayout';

import { JumpSheet } from './JumpSheet';
import { PageIndicator, ProgressLine, SetPosition, TrackReadout } from './StageReadouts';
import { StageSettingsSheet } from './StageSettingsSheet';
import { StageTitle } from './StageTitle';

export function StageHeader(): ReactNode {
  const stage = useStage();
  const { isShort } = useStageLayout();
  const [sheet, setSheet] = useState<'jump' | 'settings'>();
  const closeSheet = (): void => setSheet(undefined);

  const exit = <IconButton icon={X} label="Exit" onPress={goBack} />;
  const jump = <IconButton icon={ListMusic} label="Jump list" onPress={() => setSheet('jump')} />;
  const settings = (
    <IconButton
      icon={SlidersHorizontal}
      label="Stage settings"
      onPress={() => setSheet('settings')}
    />
  );
  const place = (
    <View style={[styles.place, isShort ? styles.besideTitle : styles.fill]}>
      <IconButton
        quiet
        icon={ChevronLeft}
        label="Previous page"
        onPress={() => stage.press('prev', 'hand')}
      />
      <PageIndicator />
      <SetPosition />
    </View>
  );

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {exit}
        {isShort && place}
        <StageTitle />
        {isShort && <TrackReadout />}
        {jump}
        {isShort && settings}
      </View>
      {!isShort && (
        <View style={styles.row}>
          {place}
          <TrackReadout />
          {settings}
        </View>
      )}
      <ProgressLine />
      {sheet === 'jump' && <JumpSheet onClose={closeSheet} />}
      {sheet === 'settings' && <StageSettingsSheet onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 6, paddingTop: spacing.row },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    paddingHorizontal: spacing.inner,
  },
  place: { flexDirection: 'row', alignItems: 'center', gap: spacing.row },
  besideTitle: { maxWidth: '36%' },
  fill: { flex: 1 },
});
