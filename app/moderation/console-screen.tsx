import { type ReactNode, useState } from 'react';
import { Log } from '@/components/moderation/log';
import { ModeratorsOnly } from '@/components/moderation/moderators-only';
import { People } from '@/components/moderation/people';
import { Queue } from '@/components/moderation/queue';
import { OfflineBadge } from '@/components/ui/badge';
import { Segmented } from '@/components/ui/choices';
import { IconButton } from '@/components/ui/icon-button';
import { BackHeader, Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { useIsOnline } from '@/hooks/data/loaded';

const TITLE = 'Moderation';
const PARTS = { queue: 'Queue', people: 'People', log: 'Log' };

export function ConsoleScreen({ navigation }: ScreenProps<'Moderation'>): ReactNode {
  const [part, setPart] = useState<keyof typeof PARTS>('queue');
  const online = useIsOnline();
  const header = (
    <>
      <BackHeader title={TITLE}>
        {!online && <OfflineBadge />}
        <IconButton
          kind="outlined"
          icon="map-outline"
          label="Edit zones"
          onPress={() => navigation.navigate('Zones')}
        />
      </BackHeader>
      <Segmented<keyof typeof PARTS> label="Section" options={PARTS} value={part} onChange={setPart} />
    </>
  );
  return (
    <ModeratorsOnly title={TITLE}>
      <Screen header={header} body="fixed">
        {part === 'queue' && <Queue />}
        {part === 'people' && <People />}
        {part === 'log' && <Log />}
      </Screen>
    </ModeratorsOnly>
  );
}
