import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, stagePalette } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { useStageSlice } from '@/contexts/StageContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStageLayout } from '@/hooks/useStageLayout';
import { promptCaption } from '@/lib/stage/captions';

const STRIP_PADDING = 4;

/** Shown on page 1. Later pages keep its room, so that a turn never refits the lyrics. */
function SongNote({ note, type }: { note: string; type: TextStyle }): ReactNode {
  const isShown = useStageSlice(({ page }) => page === 0);
  const [height, setHeight] = useState(0);
  if (!isShown) return <View style={{ height }} />;
  return (
    <AppText
      variant="row"
      tone="second"
      style={[type, styles.shrink]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {note}
    </AppText>
  );
}

/** The strip over the lyrics. It is there even when empty, so a notice moves and covers no words. */
export function StageNotices(): ReactNode {
  const { noticeSize, gutter, isShort } = useStageLayout();
  const note = useStageSlice(({ song }) => song.note);
  const isTrackMissing = useStageSlice(({ track }) => track === 'missing');
  const prompt = useStageSlice(promptCaption);
  const type = { fontSize: noticeSize, lineHeight: Math.round(noticeSize * 1.3) };
  useAnnouncement(prompt);

  return (
    <View
      aria-live="polite"
      style={[
        styles.strip,
        isShort && styles.sideBySide,
        { marginHorizontal: gutter, minHeight: type.lineHeight + 2 * STRIP_PADDING },
      ]}
    >
      {isTrackMissing && (
        <View style={styles.missing}>
          <TriangleAlert color={stagePalette.warning} size={noticeSize} />
          <AppText variant="row" tone="warning" style={[type, styles.shrink]}>
            Track missing – lyrics only
          </AppText>
        </View>
      )}
      {!!note && <SongNote key={note} note={note} type={type} />}
      {!!prompt && (
        <View role="alert" style={styles.prompt}>
          <AppText
            variant="barTitle"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={[type, styles.promptText]}
          >
            {prompt}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingVertical: STRIP_PADDING, marginVertical: 2, gap: 2 },
  sideBySide: { flexDirection: 'row', gap: spacing.gutter },
  missing: { flexDirection: 'row', alignItems: 'center', gap: spacing.row },
  shrink: { flexShrink: 1 },
  prompt: {
    position: 'absolute',
    inset: 0,
    marginHorizontal: -spacing.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
    backgroundColor: stagePalette.warning,
  },
  promptText: { color: colors.stage },
});
