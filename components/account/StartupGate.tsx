import type { PropsWithChildren, ReactNode } from 'react';

import { useStartupChecks } from '@/hooks/useStartupChecks';

import { MissingSettings } from './MissingSettings';
import { NeedsHttps } from './NeedsHttps';

/** Shows its children only where the app can work, and otherwise says what to put right. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const { hasSettings, settingStates, isInsecurePage } = useStartupChecks();
  if (!hasSettings) return <MissingSettings states={settingStates} />;
  if (isInsecurePage) return <NeedsHttps />;
  return children;
}
