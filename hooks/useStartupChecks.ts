import type { SettingStates } from '@/lib/supabase/serverSettings';
import { settings, settingStates } from '@/services/settings';

interface StartupChecks {
  hasSettings: boolean;
  settingStates: SettingStates;
  /** A web page on plain http, away from localhost. Phones have no such global. */
  isInsecurePage: boolean;
}

export function useStartupChecks(): StartupChecks {
  return {
    hasSettings: settings !== null,
    settingStates,
    isInsecurePage: globalThis.isSecureContext === false,
  };
}
