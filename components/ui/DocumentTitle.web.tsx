import Head from 'expo-router/head';
import type { ReactNode } from 'react';

import type { DocumentTitleProps } from './DocumentTitle';

/** Sets the browser tab's title while its screen is focused. */
export function DocumentTitle({ title }: DocumentTitleProps): ReactNode {
  return (
    <Head>
      <title>{title ? `${title} · Footlines` : 'Footlines'}</title>
    </Head>
  );
}
