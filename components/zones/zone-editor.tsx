import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { Camera } from '@/contexts/map-view';
import { type ZoneForm, zoneForm } from '@/domain/zones/contract';
import { polygonFrom, type Tool, withTool } from '@/domain/zones/drawing';
import { outlineProblem } from '@/domain/zones/outline';
import type { Zone } from '@/domain/zones/zone';
import { useRequestId } from '@/hooks/data/use-request-id';
import { resolverFor } from '@/hooks/form-resolver';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useDrawing } from '@/hooks/zones/use-drawing';
import { Segmented } from '../ui/choices';
import { BackHeader, Screen } from '../ui/screen';
import { DrawingBar } from './drawing-bar';
import { DrawingMap } from './drawing-map';
import { SaveZoneSheet } from './save-zone-sheet';

const TOOLS: Record<Tool, string> = { corners: 'Corners', circle: 'Circle', hole: 'Hole' };

interface Props {
  title: string;
  camera: Camera;
  /** Without one, a new zone is drawn. */
  zone?: Zone;
}

export function ZoneEditor({ title, camera, zone }: Props): ReactNode {
  const navigation = useNavigation();
  const board = useDrawing(zone?.polygon);
  const form = useForm<ZoneForm>({
    resolver: resolverFor(zoneForm),
    defaultValues: {
      name: zone?.name ?? '',
      source: zone?.source ?? 'moderator',
      active: zone?.active ?? true,
    },
    mode: 'onChange',
  });
  const requestId = useRequestId();
  const release = useLeaveGuard(form.formState.isDirty || board.canUndo);
  const [saving, setSaving] = useState(false);
  const polygon = useMemo(() => polygonFrom(board.drawing), [board.drawing]);
  const problem = useMemo(() => polygon && outlineProblem(polygon), [polygon]);

  function showDetails(): void {
    Keyboard.dismiss();
    setSaving(true);
  }

  function leave(): void {
    setSaving(false);
    release();
    navigation.goBack();
  }

  const header = (
    <>
      <BackHeader title={title} />
      <Segmented
        label="Tool"
        options={TOOLS}
        value={board.drawing.tool}
        onChange={(tool) => board.adjust((old) => withTool(old, tool))}
      />
    </>
  );
  return (
    <Screen
      header={header}
      body="fixed"
      footer={<DrawingBar board={board} problem={problem} onContinue={polygon ? showDetails : undefined} />}
    >
      <DrawingMap board={board} camera={camera} zoneId={zone?.id} />
      {saving && polygon && (
        <SaveZoneSheet
          form={form}
          zoneId={zone?.id}
          polygon={polygon}
          requestId={requestId}
          imported={Boolean(zone?.importId)}
          onSaved={leave}
          onClose={() => setSaving(false)}
        />
      )}
    </Screen>
  );
}
