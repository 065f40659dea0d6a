import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import type { Tone } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import type { MediaUploads } from '@/hooks/useMediaUploads';
import type { UploadJobResult } from '@/lib/media/uploadQueue';

const statusIcons: Record<UploadJobResult['status'], { icon: LucideIcon; iconTone: Tone }> = {
  uploaded: { icon: Check, iconTone: 'success' },
  deferred: { icon: Clock, iconTone: 'warning' },
  rejected: { icon: CircleAlert, iconTone: 'error' },
  cancelled: { icon: Ban, iconTone: 'muted' },
};

function describeResult(result: UploadJobResult): string {
  switch (result.status) {
    case 'uploaded':
      return result.audio.fileName === result.name
        ? 'Uploaded'
        : `In the account as “${result.audio.fileName}”`;
    case 'deferred':
      return `Saved here for the next sync. ${result.message}`;
    case 'rejected':
      // The row's title already shows the name.
      return result.message.replace(`“${result.name}”`, 'This file');
    case 'cancelled':
      return 'Cancelled';
  }
}

export function UploadResults({ results, progress, clearResults }: MediaUploads): ReactNode {
  if (results.length === 0) return null;
  return (
    <Section title="Uploads">
      {results.map((result, index) => (
        <MenuRow
          key={index}
          testID="upload-result"
          {...statusIcons[result.status]}
          title={result.name}
          detail={describeResult(result)}
          detailLines={0}
          detailTone={result.status === 'rejected' ? 'error' : 'second'}
        />
      ))}
      {!progress && (
        <Button kind="plain" size="compact" label="Clear this list" onPress={clearResults} />
      )}
    </Section>
  );
}
