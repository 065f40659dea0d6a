import Pause from 'lucide-react-native/icons/pause';
import Radio from 'lucide-react-native/icons/radio';
import { useEffect, useReducer, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { stagePalette } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePedal } from '@/hooks/usePedal';
import { usePedalReports } from '@/hooks/usePedalReports';
import { KEY_LOG_LENGTH, logKey, type LoggedKey } from '@/lib/pedal/keyLog';
import { reservedAs } from '@/lib/pedal/keyNames';
import type { PedalAction } from '@/lib/pedal/pedalMap';

import { ListeningCard } from './ListeningCard';
import { SwitchLamps } from './SwitchLamps';

const LIT_MS = 900;
const LINE_HEIGHT = 34;

interface KeyTesterProps {
  /** Paused, it leaves the arrows and Page keys to scroll the screen. */
  isPaused: boolean;
  onPause: (isPaused: boolean) => void;
}

export function KeyTester({ isPaused, onPause }: KeyTesterProps): ReactNode {
  const [log, addToLog] = useReducer(logKey, []);
  const [press, setPress] = useState<{ action: PedalAction }>();
  usePedal((action) => setPress({ action }), { enabled: !isPaused });
  usePedalReports(addToLog);

  useEffect(() => {
    if (!press) return undefined;
    const timer = setTimeout(() => setPress(undefined), LIT_MS);
    return () => clearTimeout(timer);
  }, [press]);

  return (
    <ListeningCard
      title="Key tester"
      isPaused={isPaused}
      action={
        <IconButton
          kind="bare"
          tone="second"
          icon={isPaused ? Radio : Pause}
          label={isPaused ? 'Resume the key tester' : 'Pause the key tester'}
          onPress={() => onPause(!isPaused)}
        />
      }
    >
      <SwitchLamps lit={press?.action} />
      <View
        testID="key-log"
        role="log"
        aria-label="Keys received"
        aria-live="polite"
        style={styles.log}
      >
        {log.map((line) => (
          <LogLine key={line.id} line={line} />
        ))}
        {log.length === 0 && (
          <View style={[styles.line, styles.empty]}>
            <AppText variant="note" tone="second" style={styles.centred}>
              Press a switch. Its key and what it does will show here.
            </AppText>
          </View>
        )}
      </View>
    </ListeningCard>
  );
}

function LogLine({ line: { label, result, report } }: { line: LoggedKey }): ReactNode {
  // Reading out each Tab would talk over the control that it reaches.
  const isSilent = reservedAs(report.key) === 'system';
  useAnnouncement(isSilent ? undefined : `${label}: ${result}`);
  return (
    <View accessible={!isSilent} aria-hidden={isSilent} style={styles.line}>
      <AppText variant="control">{label}</AppText>
      <AppText
        variant="detail"
        tone={report.outcome === 'acted' ? 'success' : 'second'}
        style={styles.result}
      >
        {result}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall empty as full, so that nothing moves under a finger as keys arrive.
  log: { minHeight: KEY_LOG_LENGTH * LINE_HEIGHT, marginBottom: -spacing.row },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    minHeight: LINE_HEIGHT,
    borderTopWidth: 1,
    borderTopColor: stagePalette.rule,
  },
  empty: { flex: 1, justifyContent: 'center' },
  centred: { maxWidth: 220, textAlign: 'center' },
  result: { flex: 1, textAlign: 'right' },
});
