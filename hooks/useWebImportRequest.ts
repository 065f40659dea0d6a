import type { WebPage, WebPageRequest } from '@shared/webPageProtocol';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useAccount } from '@/contexts/AccountContext';

/** Fetches a page through `fetch-lyrics`. Unmounting aborts the request. */
export function useWebImportRequest(): UseMutationResult<WebPage, Error, WebPageRequest> {
  const { accountStore } = useAccount();
  const controller = useRef<AbortController>(undefined);
  useEffect(() => () => controller.current?.abort(), []);

  return useMutation({
    mutationFn(request) {
      controller.current?.abort();
      controller.current = new AbortController();
      return accountStore.callServer(
        (connection, api) => api.fetchWebPage(connection, request),
        controller.current.signal,
      );
    },
  });
}
