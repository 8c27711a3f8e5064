import type { ReactNode } from 'react';
import { openLocationSettings } from '@/hooks/location/settings';
import { usePosition } from '@/hooks/location/use-position';
import { Button } from '../ui/button';
import { ListGroup, ListRow } from '../ui/list';
import { Sheet } from '../ui/sheet';

/** Says what location is for before the system asks, which it does only once. After a no, it leads to Settings. */
export function LocationPrimer({ onContinue, onClose }: { onContinue(): void; onClose(): void }): ReactNode {
  const denied = usePosition(({ access }) => access === 'denied');
  return (
    <Sheet title="See what's around you" onClose={onClose}>
      <ListGroup>
        <ListRow icon="navigate" title="Find spots nearby" detail="Check in once you're there." />
        <ListRow icon="ban" title="Stay out of restricted zones" detail="Know when you're standing in one." />
        <ListRow
          icon="lock-closed"
          title="No member sees your position"
          detail="It is used only while the app is open."
        />
      </ListGroup>
      {denied ? (
        <Button icon="settings" title="Allow location in Settings" onPress={openLocationSettings} />
      ) : (
        <Button title="Continue" onPress={onContinue} />
      )}
    </Sheet>
  );
}
