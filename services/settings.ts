import Constants from 'expo-constants';

import { readServerSettings } from '@/lib/supabase/serverSettings';

export const { settings, settingStates } = readServerSettings(Constants.expoConfig?.extra);
