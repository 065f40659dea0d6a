import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { MenuRow } from '@/components/ui/MenuRow';
import { formatSize } from '@/lib/audio/formatSize';
import { countOf, formatNameList } from '@/lib/format';
import type { SavedPackage } from '@/lib/package/exportPackage';

// The share sheet does not report whether the user saved the file or dismissed it.
const locationHint =
  Platform.OS === 'web'
    ? 'Look in your browser’s downloads.'
    : 'It is kept only where you saved or sent it.';

export function SaveResult({ savedPackage }: { savedPackage: SavedPackage }): ReactNode {
  const { files, missingTrackNames } = savedPackage;
  return (
    <>
      <Banner
        status="success"
        message={files.length === 1 ? 'Package made' : `Package made, in ${files.length} parts`}
        detail={locationHint}
      />
      {missingTrackNames.length > 0 && (
        <Banner
          status="warning"
          message={`${countOf(missingTrackNames.length, 'track')} left out`}
          detail={`This device does not have ${formatNameList(missingTrackNames, 3)}.`}
        />
      )}
      {files.map(({ fileName, sizeBytes }) => (
        <MenuRow
          key={fileName}
          icon={Package}
          title={fileName}
          titleLines={3}
          detail={formatSize(sizeBytes)}
        />
      ))}
    </>
  );
}
