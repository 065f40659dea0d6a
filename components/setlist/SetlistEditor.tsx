import type { Setlist } from '@shared/records';
import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { CornerZone } from '@/components/pedal/CornerZone';
import { Button } from '@/components/ui/Button';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { NameField } from '@/components/ui/NameField';
import { useColumnStyle } from '@/components/ui/Screen';
import { TwoPanes } from '@/components/ui/TwoPanes';
import { spacing } from '@/constants/layout';
import { PedalArea } from '@/contexts/PedalAreaContext';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { useSetlistEditor } from '@/hooks/useSetlistEditor';

import { EditorGigCheck } from './EditorGigCheck';
import { GigDateField } from './GigDateField';
import { LibraryPane } from './LibraryPane';
import { SelectedSongBar } from './SelectedSongBar';
import { SlotList } from './SlotList';
import { SongsHeading } from './SongsHeading';

export function SetlistEditor({ setlist }: { setlist: Setlist | undefined }): ReactNode {
  const { control, arranger, hasUnsavedChanges, suggestName, save, duplicate } =
    useSetlistEditor(setlist);
  const column = useColumnStyle(true);
  const isWide = useBreakpoint() === 'wide';
  const duplicateButton = duplicate && (
    <Button
      kind="outline"
      size="compact"
      icon={Copy}
      label="Duplicate setlist"
      onPress={duplicate}
    />
  );

  return (
    <PedalArea>
      <EditorScreen
        title={setlist ? 'Edit Setlist' : 'New Setlist'}
        documentTitle={setlist && `${setlist.name} · Edit Setlist`}
        wide
        scroll={false}
        hasUnsavedChanges={hasUnsavedChanges}
        onSave={save}
        overlay={
          <>
            <SelectedSongBar arranger={arranger} />
            <CornerZone
              label="Next song"
              onTap={() => arranger.step(1)}
              onLongPress={() => arranger.dispatch({ type: 'hold' })}
            />
          </>
        }
      >
        <View style={[column, styles.fill]}>
          <TwoPanes
            fill
            first={
              <SlotList arranger={arranger} footer={duplicateButton}>
                <View style={styles.fields}>
                  <View style={styles.field}>
                    <NameField
                      control={control}
                      name="name"
                      label="Name"
                      placeholder="Venue and night"
                      getSuggestion={suggestName}
                    />
                  </View>
                  <View style={styles.field}>
                    <Controller
                      control={control}
                      name="gigDate"
                      render={({ field, fieldState }) => (
                        <GigDateField
                          value={field.value}
                          onChange={field.onChange}
                          error={fieldState.error?.message}
                        />
                      )}
                    />
                  </View>
                </View>
                <SongsHeading arranger={arranger} />
                <EditorGigCheck arranger={arranger} />
              </SlotList>
            }
            second={
              isWide && (
                <LibraryPane
                  setlistSongIds={arranger.songIds}
                  onAdd={(songId) => arranger.add([songId])}
                />
              )
            }
          />
        </View>
      </EditorScreen>
    </PedalArea>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.inner },
  field: { flexGrow: 1, flexBasis: 260 },
});
