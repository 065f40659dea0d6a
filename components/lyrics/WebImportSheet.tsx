import { zodResolver } from '@hookform/resolvers/zod';
import type { LyricsBlock } from '@shared/lyricsDocument';
import { type WebPage, webPageRequestSchema } from '@shared/webPageProtocol';
import Link from 'lucide-react-native/icons/link-2';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { useWebImportRequest } from '@/hooks/useWebImportRequest';
import { getWebImportMessage } from '@/lib/import/web/webImportError';

import { TrimSheet } from './TrimSheet';

const PASTE_HINT = 'You can copy the lyrics and paste them into the editor instead.';

interface WebImportSheetProps {
  editorBody: string;
  onInsert: (blocks: LyricsBlock[], sourceUrl: string) => void;
  onClose: () => void;
}

/** Asks for an address, then shows the fetched page for trimming. */
export function WebImportSheet({ editorBody, onInsert, onClose }: WebImportSheetProps): ReactNode {
  const form = useForm({ resolver: zodResolver(webPageRequestSchema), defaultValues: { url: '' } });
  const { mutate, data: page, error, isPending } = useWebImportRequest();
  const [manuallyOpenedPage, setManuallyOpenedPage] = useState<WebPage>();
  const submitAddress = form.handleSubmit((request) => mutate(request));

  if (page && (page.lyricLineIndexes.length > 0 || page === manuallyOpenedPage)) {
    return (
      <TrimSheet
        page={page}
        editorBody={editorBody}
        onInsert={(blocks) => onInsert(blocks, page.url)}
        onClose={onClose}
      />
    );
  }

  return (
    <Sheet
      title="Import from web"
      onClose={onClose}
      footer={
        <Button
          icon={Search}
          label={isPending ? 'Reading the page…' : 'Find lyrics'}
          busy={isPending}
          onPress={() => void submitAddress()}
        />
      }
    >
      {error && <Banner status="error" message={getWebImportMessage(error)} detail={PASTE_HINT} />}
      {page && (
        <Banner status="error" message="No lyrics were found on that page." detail={PASTE_HINT} />
      )}
      {!error && !page && (
        <AppText tone="second" style={styles.summary}>
          Enter the address of a lyrics page, then choose the lines to keep.
        </AppText>
      )}
      <FormField
        control={form.control}
        name="url"
        label="Web address"
        icon={Link}
        placeholder="example.com/song"
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => void submitAddress()}
      />
      {!!page?.text && (
        <Button
          kind="tinted"
          size="compact"
          label="Show the whole page"
          onPress={() => setManuallyOpenedPage(page)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: 6 },
});
