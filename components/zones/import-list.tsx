import type { ReactNode } from 'react';
import { counted } from '@/domain/text';
import type { ImportSummary } from '@/domain/zones/contract';
import { useAction, useActionResult } from '@/hooks/data/use-action';
import { confirm } from '@/hooks/feedback/confirm';
import { showFailure, showToast } from '@/hooks/feedback/toast';
import { ZONE_KEYS } from '@/hooks/zones/use-zone-list';
import { formatDate } from '@/services/locale';
import { EmptyState } from '../ui/empty-state';
import { ListGroup, SwitchRow } from '../ui/list';
import { WhenLoaded } from '../ui/when-loaded';
import { effectText } from './effect-text';

function ImportRow({
  id,
  name,
  zoneCount,
  bufferM,
  importedAt,
  active,
  switching,
}: ImportSummary): ReactNode {
  const zones = counted(zoneCount, 'zone');
  const flip = useAction('switchZoneImport', {
    outdates: ZONE_KEYS,
    onError: showFailure,
    onSuccess: (effect, input) =>
      showToast({
        tone: 'success',
        title: `${zones} switched ${input.active ? 'on' : 'off'}`,
        detail: effectText(effect),
      }),
  });

  async function askToSwitch(on: boolean): Promise<void> {
    const sure = await confirm({
      title: `Switch ${on ? 'on' : 'off'} ${zones}?`,
      body: on
        ? 'The spots inside them will be hidden, and their creators told.'
        : 'Members will be able to check in there, and hidden spots will return.',
      confirmLabel: on ? 'Switch on' : 'Switch off',
      destructive: !on,
    });
    if (sure) flip.mutate({ importId: id, active: on });
  }

  return (
    <SwitchRow
      icon="layers"
      title={name}
      detail={
        switching || flip.isPending ? 'Switching…' : `${zones} · ${bufferM} m · ${formatDate(importedAt)}`
      }
      value={flip.isPending ? flip.variables.active : active}
      onChange={askToSwitch}
    />
  );
}

export function ImportList(): ReactNode {
  return (
    <WhenLoaded from={useActionResult('listZoneImports', {})}>
      {(imports) =>
        imports.length === 0 ? (
          <EmptyState
            icon="layers"
            title="Nothing imported yet"
            body="Ask the operator to import your city's schools, playgrounds and sports sites."
          />
        ) : (
          <ListGroup note="Each import is a file of protected sites with a buffer around them. A zone that you edit leaves its import.">
            {imports.map((each) => (
              <ImportRow key={each.id} {...each} />
            ))}
          </ListGroup>
        )
      }
    </WhenLoaded>
  );
}
