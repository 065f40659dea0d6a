import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import * as z from 'zod';

import { DismissButton } from '@/components/ui/DismissButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { usePedalDevice } from '@/contexts/PedalContext';
import { useToast } from '@/contexts/ToastContext';
import { useStoredValue } from '@/contexts/useStoredValue';
import { isUntouched } from '@/lib/pedal/pedalMap';
import { explain } from '@/lib/refusal';

const invitationSchema = z.object({ isDismissed: z.boolean().catch(false) });

/** Invites a device to the wizard until it has a pedal set up, or says no. */
export function PedalInvitation(): ReactNode {
  const { map, isLoaded: isMapLoaded } = usePedalDevice();
  const { value, isLoaded, update } = useStoredValue(
    'footlines/pedal-invitation',
    invitationSchema,
  );
  const showToast = useToast();
  if (!isLoaded || !isMapLoaded || value.isDismissed || !isUntouched(map)) return null;

  function dismiss(): void {
    update({ isDismissed: true }).catch((error: unknown) => showToast({ message: explain(error) }));
  }

  return (
    <MenuRow
      icon={Footprints}
      title="Using a pedal?"
      detail="Set it up in three presses"
      onPress={() => router.navigate({ pathname: '/pedal', params: { wizard: 'open' } })}
      actions={<DismissButton label="Dismiss the invitation" onPress={dismiss} />}
    />
  );
}
