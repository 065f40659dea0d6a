import * as z from 'zod';

const serverSettingsSchema = z.object({
  // The SDK throws on an address that does not begin this way, even a valid one.
  supabaseUrl: z.url().regex(/^https?:\/\//i),
  // The key travels in a header, where only printable ASCII is safe.
  supabaseAnonKey: z
    .string()
    .trim()
    .regex(/^[!-~]+$/),
});

export type ServerSettings = z.infer<typeof serverSettingsSchema>;
type SettingState = 'set' | 'missing' | 'malformed';
export type SettingStates = Record<keyof ServerSettings, SettingState>;

interface SettingsReading {
  settings: ServerSettings | null;
  settingStates: SettingStates;
}

/** The settings in a build's config, or null with the state of each so a screen can say why. */
export function readServerSettings(extra: Record<string, unknown> = {}): SettingsReading {
  function stateOf(name: keyof ServerSettings): SettingState {
    const value = extra[name];
    if (typeof value !== 'string' || value.trim() === '') return 'missing';
    return serverSettingsSchema.shape[name].safeParse(value).success ? 'set' : 'malformed';
  }

  return {
    settings: serverSettingsSchema.safeParse(extra).data ?? null,
    settingStates: {
      supabaseUrl: stateOf('supabaseUrl'),
      supabaseAnonKey: stateOf('supabaseAnonKey'),
    },
  };
}
