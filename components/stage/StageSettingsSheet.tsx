import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usePrefs } from '@/contexts/PrefsContext';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import { fontScaleRange, stepFontScale } from '@/lib/prefs';

const switches = [
  { pref: 'autoTurnEnabled', title: 'Auto-turn', detail: 'Pages follow the song’s cues' },
  { pref: 'showPreview', title: 'Preview', detail: 'Shows the next page’s first line' },
  { pref: 'hideChords', title: 'Hide chords', detail: 'Only the words show' },
  {
    pref: 'stageGuard',
    title: 'Stage guard',
    detail: 'Stopping a track by foot takes two presses',
  },
  { pref: 'muted', title: 'Mute', detail: 'Follow the cues without sound' },
] as const;

export function StageSettingsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { prefs, updatePrefs } = usePrefs();
  const { fontScale } = prefs;
  const scaleLabel = `${fontScale}×`;
  useChangeAnnouncement(scaleLabel);

  return (
    <Sheet title="Stage settings" onClose={onClose}>
      <MenuRow
        title="Font scale"
        actions={
          <>
            <IconButton
              kind="bare"
              icon={Minus}
              label="Smaller text"
              disabled={fontScale <= fontScaleRange.min}
              onPress={() => updatePrefs({ fontScale: stepFontScale(fontScale, -1) })}
            />
            <AppText variant="row" aria-live="polite" style={styles.scale}>
              {scaleLabel}
            </AppText>
            <IconButton
              kind="bare"
              icon={Plus}
              label="Larger text"
              disabled={fontScale >= fontScaleRange.max}
              onPress={() => updatePrefs({ fontScale: stepFontScale(fontScale, 1) })}
            />
          </>
        }
      />
      {switches.map(({ pref, ...words }) => (
        <SwitchRow
          key={pref}
          {...words}
          value={prefs[pref]}
          onChange={(value) => updatePrefs({ [pref]: value })}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scale: { minWidth: 52, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
