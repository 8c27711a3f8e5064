import type { ReactNode } from 'react';
import { Refusal } from '@/domain/refusal';
import type { ZoneShape } from '@/domain/zones/zone';
import { Notice } from '../ui/notice';
import { Sheet } from '../ui/sheet';

export function ZoneSheet({ zone, onClose }: { zone: ZoneShape; onClose(): void }): ReactNode {
  return (
    <Sheet seeThrough title={zone.name} onClose={onClose}>
      <Notice
        tone="danger"
        icon="ban"
        title={new Refusal('restricted-zone').message}
        body="This is a restricted zone. You can't check in or add a spot inside it."
      />
    </Sheet>
  );
}
