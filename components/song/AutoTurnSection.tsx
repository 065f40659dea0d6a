import CircleDot from 'lucide-react-native/icons/circle-dot';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { MenuRow } from '@/components/ui/MenuRow';
import { Section } from '@/components/ui/Section';
import { useRecord, useRecords } from '@/hooks/useRecords';
import type { SongEditing } from '@/hooks/useSongEditor';
import { formatCueTime } from '@/lib/cues/cueTime';
import { getPageCount, getTimingProblem } from '@/lib/cues/timingProblem';
import { countOf } from '@/lib/format';
import { autoTurnNeeds } from '@/lib/song/autoTurnNeeds';

import { PartAction } from './PartAction';
import { PartCard } from './PartCard';

export function AutoTurnSection(editing: SongEditing): ReactNode {
  const { songId, form, audio, link, saveAndOpen } = editing;
  const autoTurn = useRecord('autoturn', form.autoTurnId);
  const recorded = useRecords('autoturn').filter((each) => each.songId === songId);
  const lyrics = useRecord('lyrics', form.lyricsId);
  const pageCount = lyrics ? getPageCount(lyrics) : 0;
  const needs = autoTurnNeeds(!!audio, pageCount);

  if (!autoTurn) {
    return (
      <Section title="Auto-turn">
        <PartCard
          vacant
          icon={Timer}
          title="No cues yet"
          detail={needs ?? 'Mark each turn once, and the pages will follow the track.'}
          actions={
            <PartAction
              icon={CircleDot}
              label="Record cues"
              disabled={!!needs}
              onPress={() => saveAndOpen(`/auto-turn/new?song=${songId}`)}
            />
          }
        />
        {recorded.map(({ id, name, cuesMs }) => (
          <MenuRow
            key={id}
            icon={Link}
            title="Link earlier cues"
            detail={`${countOf(cuesMs.length, 'cue')} · ${name}`}
            onPress={() => link('autoTurnId', id)}
          />
        ))}
      </Section>
    );
  }

  const timingProblem =
    lyrics && getTimingProblem(autoTurn, { pageCount, durationMs: audio?.durationMs });
  const warning = timingProblem ?? needs;

  return (
    <Section title="Auto-turn">
      <PartCard
        icon={Timer}
        title={countOf(autoTurn.cuesMs.length, 'cue')}
        detail={autoTurn.cuesMs.map(formatCueTime).join(' · ') || 'No page turns by itself.'}
        actions={
          <>
            <PartAction
              icon={Pencil}
              label="Edit cues"
              onPress={() => saveAndOpen(`/auto-turn/${autoTurn.id}`)}
            />
            <PartAction
              kind="outline"
              icon={Unlink}
              label="Unlink"
              aria-label="Unlink auto-turn"
              onPress={() => link('autoTurnId', '')}
            />
          </>
        }
      >
        {warning !== undefined && (
          <Banner
            status="warning"
            message={timingProblem ? 'Check timing' : 'These cues cannot run yet'}
            detail={warning}
          />
        )}
      </PartCard>
    </Section>
  );
}
