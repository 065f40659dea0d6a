import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/layout';
import { shiftProblem, type DraftCue } from '@/lib/cues/cueDraft';
import { parseCueTime } from '@/lib/cues/cueTime';

interface ShiftSheetProps {
  rows: readonly DraftCue[];
  onShift: (byMs: number) => void;
  onClose: () => void;
}

export function ShiftSheet({ rows, onShift, onClose }: ShiftSheetProps): ReactNode {
  const { control, handleSubmit, setError } = useForm({ defaultValues: { seconds: '0.5' } });

  function shift(direction: 1 | -1): void {
    handleSubmit(({ seconds }) => {
      const byMs = direction * (parseCueTime(seconds) ?? 0);
      const message = shiftProblem(rows, byMs);
      if (message) return setError('seconds', { message });
      onShift(byMs);
      onClose();
    })();
  }

  return (
    <Sheet
      title="Shift all cues"
      onClose={onClose}
      footer={
        <View style={styles.directions}>
          <Button icon={ArrowLeft} label="Earlier" onPress={() => shift(-1)} style={styles.half} />
          <Button icon={ArrowRight} label="Later" onPress={() => shift(1)} style={styles.half} />
        </View>
      }
    >
      <FormField
        control={control}
        name="seconds"
        label="Seconds"
        hint="Every page turn moves by this much."
        inputMode="decimal"
        selectTextOnFocus
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  directions: { flexDirection: 'row', gap: spacing.row },
  half: { flex: 1 },
});
