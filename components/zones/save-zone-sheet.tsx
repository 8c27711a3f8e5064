import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { RADIUS } from '@/constants/tokens';
import type { ActionInput } from '@/domain/actions';
import { messageOf } from '@/domain/refusal';
import { counted } from '@/domain/text';
import type { ZoneForm } from '@/domain/zones/contract';
import { SOURCE_NAMES, type SpotEffect, ZONE_NAME_MAX } from '@/domain/zones/zone';
import type { Loaded } from '@/hooks/data/loaded';
import { useAction, useActionResult } from '@/hooks/data/use-action';
import { showToast } from '@/hooks/feedback/toast';
import { ZONE_KEYS } from '@/hooks/zones/use-zone-list';
import { Button } from '../ui/button';
import { Segmented } from '../ui/choices';
import { Field } from '../ui/field';
import { ListGroup, SwitchRow } from '../ui/list';
import { Failure, Notice } from '../ui/notice';
import { Sheet } from '../ui/sheet';
import { Skeleton } from '../ui/skeleton';
import { FormField } from '../ui/text-field';
import { effectText } from './effect-text';

interface Props extends Pick<ActionInput<'saveZone'>, 'zoneId' | 'polygon' | 'requestId'> {
  form: UseFormReturn<ZoneForm>;
  imported: boolean;
  onSaved(): void;
  onClose(): void;
}

function Forecast({ data, error, retry }: Loaded<SpotEffect>): ReactNode {
  if (error)
    return <Notice tone="danger" title={messageOf(error)} action={{ title: 'Try again', onPress: retry }} />;
  if (!data) return <Skeleton height={46} radius={RADIUS.card} />;
  const { hidden, restored } = data;
  const more = [
    hidden > 0 && 'Each creator is told why.',
    restored > 0 && `${counted(restored, 'spot')} will return to the map.`,
  ];
  return (
    <Notice
      tone={hidden > 0 ? 'warning' : 'success'}
      title={`${hidden > 0 ? counted(hidden, 'spot') : 'No spots'} will be hidden`}
      body={more.filter(Boolean).join(' ')}
    />
  );
}

export function SaveZoneSheet({ form, imported, onSaved, onClose, requestId, ...drawn }: Props): ReactNode {
  const { control } = form;
  const source = useController({ control, name: 'source' }).field;
  const active = useController({ control, name: 'active' }).field;
  const forecast = useActionResult('previewZone', { ...drawn, active: active.value }, { gcTime: 0 });
  const save = useAction('saveZone', {
    outdates: ZONE_KEYS,
    onSuccess(effect) {
      showToast({ tone: 'success', title: 'Zone saved', detail: effectText(effect) });
      onSaved();
    },
  });

  return (
    <Sheet title="Zone details" onClose={onClose}>
      <FormField
        control={control}
        name="name"
        label="Name"
        most={ZONE_NAME_MAX}
        placeholder="What members will see"
      />
      <Field label="Source">
        <Segmented label="Source" options={SOURCE_NAMES} value={source.value} onChange={source.onChange} />
      </Field>
      <ListGroup
        note={
          imported ? 'Saving takes this zone out of its import, so later imports leave it alone.' : undefined
        }
      >
        <SwitchRow
          title="Active"
          detail="No check-ins or new spots inside."
          value={active.value}
          onChange={active.onChange}
        />
      </ListGroup>
      <Forecast {...forecast} />
      <Failure error={save.error} />
      <Button
        title="Save zone"
        disabled={!forecast.data}
        busy={save.isPending}
        onPress={form.handleSubmit((values) => save.mutate({ ...values, ...drawn, requestId }))}
      />
    </Sheet>
  );
}
