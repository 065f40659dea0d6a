import { router, useLocalSearchParams } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import { useState, type ReactNode } from 'react';

import { KeyMapping } from '@/components/pedal/KeyMapping';
import { KeyTester } from '@/components/pedal/KeyTester';
import { PairingSteps } from '@/components/pedal/PairingSteps';
import { PedalModes } from '@/components/pedal/PedalModes';
import { PedalWizard } from '@/components/pedal/PedalWizard';
import { SaveProblem } from '@/components/pedal/SaveProblem';
import { Troubleshooting } from '@/components/pedal/Troubleshooting';
import { UnmappedKeyHint } from '@/components/pedal/UnmappedKeyHint';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TwoPanes } from '@/components/ui/TwoPanes';
import { PedalArea } from '@/contexts/PedalAreaContext';
import { usePedalMapEditor } from '@/hooks/usePedalMapEditor';

export default function PedalSetupScreen(): ReactNode {
  const editor = usePedalMapEditor();
  const { wizard } = useLocalSearchParams<{ wizard?: string }>();
  const [isPaused, setIsPaused] = useState(false);

  return (
    <PedalArea isActive={!isPaused}>
      <Screen title="Pedal Setup" wide pinned={!!editor.problem && <SaveProblem editor={editor} />}>
        <TwoPanes
          first={
            <>
              <KeyTester isPaused={isPaused} onPause={setIsPaused} />
              <Button
                icon={Footprints}
                label="Set up my pedal"
                onPress={() => router.setParams({ wizard: 'open' })}
              />
              <UnmappedKeyHint isBesideWizard />
              <KeyMapping editor={editor} />
            </>
          }
          second={
            <>
              <PairingSteps />
              <Troubleshooting />
              <PedalModes />
            </>
          }
        />
        {wizard === 'open' && (
          <PedalWizard editor={editor} onClose={() => router.setParams({ wizard: undefined })} />
        )}
      </Screen>
    </PedalArea>
  );
}
