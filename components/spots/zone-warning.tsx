import type { ReactNode } from 'react';
import { Refusal } from '@/domain/refusal';
import { Notice } from '../ui/notice';

export function ZoneWarning({ zoneName }: { zoneName: string }): ReactNode {
  return (
    <Notice
      tone="danger"
      icon="ban"
      title={new Refusal('restricted-zone').message}
      body={`Restricted zone: ${zoneName}`}
    />
  );
}
