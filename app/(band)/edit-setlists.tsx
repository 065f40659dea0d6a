import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { editSetlist } from '@/components/setlist/editSetlist';
import { NoSetlists } from '@/components/setlist/NoSetlists';
import { SetlistRow } from '@/components/setlist/SetlistRow';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { RowList } from '@/components/ui/RowList';
import { Screen, useColumnStyle } from '@/components/ui/Screen';
import { useDuplicateSetlist } from '@/hooks/useDuplicateSetlist';
import { useRecords } from '@/hooks/useRecords';

export default function EditSetlistsScreen(): ReactNode {
  const setlists = useRecords('setlist');
  const duplicateSetlist = useDuplicateSetlist();
  const newSetlist = setlists.length > 0 && (
    <Button label="New setlist" icon={Plus} onPress={() => editSetlist('new')} />
  );

  return (
    <Screen title="Create/Edit Setlist" scroll={false} pinned={newSetlist}>
      <RowList
        rows={setlists}
        renderRow={(setlist) => (
          <SetlistRow
            setlist={setlist}
            onPress={() => editSetlist(setlist.id)}
            actions={
              <IconButton
                kind="bare"
                tone="second"
                icon={Copy}
                label={`Duplicate ${setlist.name}`}
                onPress={() => duplicateSetlist(setlist)}
              />
            }
          />
        )}
        empty={<NoSetlists />}
        columnStyle={useColumnStyle()}
      />
    </Screen>
  );
}
