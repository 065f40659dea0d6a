import type { ReactNode } from 'react';

import { PedalList } from '@/components/pedal/PedalList';
import { editSetlist } from '@/components/setlist/editSetlist';
import { GigCheckButton } from '@/components/setlist/GigCheckButton';
import { NoSetlists } from '@/components/setlist/NoSetlists';
import { SetlistRow } from '@/components/setlist/SetlistRow';
import { AppText } from '@/components/ui/AppText';
import { EditButton } from '@/components/ui/EditButton';
import { Screen } from '@/components/ui/Screen';
import { PedalArea } from '@/contexts/PedalAreaContext';
import { useOpenSetlist } from '@/hooks/useOpenSetlist';
import { useRecords } from '@/hooks/useRecords';
import { countOf } from '@/lib/format';

export default function SetlistPickerScreen(): ReactNode {
  const setlists = useRecords('setlist');
  const openSetlist = useOpenSetlist();
  const count = setlists.length > 0 && (
    <AppText variant="detail" tone="second">
      {countOf(setlists.length, 'setlist')}
    </AppText>
  );

  return (
    <PedalArea>
      <Screen title="Setlists" tab scroll={false} action={count}>
        <PedalList
          testID="setlist-list"
          rows={setlists}
          onOpen={({ id }) => openSetlist(id)}
          renderRow={(setlist, { highlighted, onOpen }) => (
            <SetlistRow
              setlist={setlist}
              highlighted={highlighted}
              onPress={() => onOpen(setlist)}
              actions={
                <>
                  {/* Keyed, because the list recycles its rows. */}
                  <GigCheckButton key={setlist.id} setlist={setlist} />
                  <EditButton name={setlist.name} onPress={() => editSetlist(setlist.id)} />
                </>
              }
            />
          )}
          empty={<NoSetlists />}
        />
      </Screen>
    </PedalArea>
  );
}
