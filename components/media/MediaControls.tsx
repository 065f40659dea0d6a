import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';

import { ReauthenticationPrompt } from '@/components/account/ReauthenticationPrompt';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { useBand } from '@/contexts/AccountContext';
import type { MediaList } from '@/hooks/useMediaList';
import type { MediaUploads } from '@/hooks/useMediaUploads';
import { getErrorCode } from '@/lib/account/accountError';
import { describeSyncFailure } from '@/lib/sync/syncMessages';

import { UploadResults } from './UploadResults';
import { UsageCard } from './UsageCard';

interface MediaControlsProps {
  list: MediaList;
  uploads: MediaUploads;
}

export function MediaControls({ list, uploads }: MediaControlsProps): ReactNode {
  const { hasSessionEnded } = useBand();
  const { progress } = uploads;
  const notice = getErrorCode(list.error) && describeSyncFailure(list.error, []);

  return (
    <>
      {hasSessionEnded && <ReauthenticationPrompt />}
      {!hasSessionEnded && notice && <Banner {...notice} onPress={list.usage && list.refetch} />}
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
    </>
  );
}
