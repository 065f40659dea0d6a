import Upload from 'lucide-react-native/icons/upload';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReauthenticationPrompt } from '@/components/account/ReauthenticationPrompt';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { useColumnStyle } from '@/components/ui/Screen';
import { spacing } from '@/constants/layout';
import { useBand } from '@/contexts/AccountContext';
import type { MediaList } from '@/hooks/useMediaList';
import type { MediaUploads } from '@/hooks/useMediaUploads';
import { explain } from '@/lib/refusal';

import { UploadResults } from './UploadResults';
import { UsageCard } from './UsageCard';

interface MediaHeaderProps extends PropsWithChildren {
  list: MediaList;
  uploads: MediaUploads;
}

export function MediaHeader({ list, uploads, children }: MediaHeaderProps): ReactNode {
  const { hasSessionEnded } = useBand();
  const { progress } = uploads;

  return (
    <View style={[useColumnStyle(), styles.header]}>
      {hasSessionEnded && <ReauthenticationPrompt />}
      {!hasSessionEnded && list.error && (
        <Banner
          status="warning"
          message="Offline – changes saved locally"
          detail={explain(list.error)}
          onPress={list.usage && list.refetch}
        />
      )}
      {list.usage && <UsageCard {...list.usage} />}
      {progress ? (
        <>
          <ProgressCard {...progress} label={`Uploading ${progress.name}`} />
          <Button kind="outline" label="Cancel" onPress={uploads.cancelUploads} />
        </>
      ) : (
        <Button icon={Upload} label="Upload tracks" onPress={uploads.pickFiles} />
      )}
      <UploadResults {...uploads} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.inner, paddingBottom: spacing.row },
});
