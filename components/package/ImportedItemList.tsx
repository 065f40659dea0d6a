import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileX from 'lucide-react-native/icons/file-x';
import { useState, type ReactNode } from 'react';

import { fileKinds } from '@/components/files/fileKinds';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { MenuRow } from '@/components/ui/MenuRow';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { countOf } from '@/lib/format';
import type { ImportedItem } from '@/lib/package/importReport';

// The sheet is not virtualized, and a package can hold 60,000 files.
const MAX_ROW_COUNT = 50;

const groups = [
  { value: 'added', label: 'Added' },
  { value: 'updated', label: 'Updated' },
  { value: 'skipped', label: 'Skipped' },
] as const;

const itemKinds = {
  ...fileKinds,
  audio: { icon: AudioLines, itemLabel: 'Track' },
  file: { icon: FileX, itemLabel: 'File' },
};

function ImportedRow({ item }: { item: ImportedItem }): ReactNode {
  const { icon, itemLabel } = itemKinds[item.kind];
  return (
    <MenuRow
      testID="imported-item"
      icon={icon}
      iconTone={item.warning ? 'warning' : 'accent'}
      title={item.name}
      detail={[itemLabel, item.reason, item.warning].filter(Boolean).join(' · ')}
      detailTone={item.warning ? 'warning' : 'second'}
    />
  );
}

/** What an import added, updated and skipped. Items with a warning are listed first. */
export function ImportedItemList({ items }: { items: readonly ImportedItem[] }): ReactNode {
  const warningItems = items.filter((item) => item.warning);
  const orderedItems = [...warningItems, ...items.filter((item) => !item.warning)];
  const firstChange = items.find((item) => item.group !== 'skipped');
  const [selectedGroup, setSelectedGroup] = useState(
    (warningItems[0] ?? firstChange)?.group ?? 'skipped',
  );

  if (items.length === 0) return <Banner status="info" message="The package is empty." />;

  const segments = groups.map(({ value, label }) => {
    const count = items.filter((item) => item.group === value).length;
    return { value, label: `${label} ${count.toLocaleString('en-GB')}` };
  });
  const rows = orderedItems.filter((item) => item.group === selectedGroup);
  const hiddenCount = rows.length - MAX_ROW_COUNT;
  const hasWarnings = warningItems.length > 0;

  return (
    <>
      <Banner
        status={hasWarnings ? 'warning' : 'success'}
        message={firstChange ? 'Package imported' : 'Nothing on this device was changed'}
        detail={hasWarnings ? `${countOf(warningItems.length, 'item')} to check.` : undefined}
      />
      <SegmentedTabs
        label="Result"
        segments={segments}
        value={selectedGroup}
        onChange={setSelectedGroup}
      />
      {rows.slice(0, MAX_ROW_COUNT).map((item) => (
        <ImportedRow key={item.key} item={item} />
      ))}
      {rows.length === 0 && <AppText tone="second">Nothing was {selectedGroup}.</AppText>}
      {hiddenCount > 0 && (
        <AppText tone="second">and {hiddenCount.toLocaleString('en-GB')} more</AppText>
      )}
    </>
  );
}
