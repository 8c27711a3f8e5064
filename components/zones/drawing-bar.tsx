import { type ReactNode, useState } from 'react';
import { Refusal } from '@/domain/refusal';
import { type Drawing, RADIUS_M, withRadius } from '@/domain/zones/drawing';
import type { OutlineProblem } from '@/domain/zones/outline';
import type { DrawingBoard } from '@/hooks/zones/use-drawing';
import { Button } from '../ui/button';
import { Failure } from '../ui/notice';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';

interface Props {
  board: DrawingBoard;
  problem: OutlineProblem | null;
  /** Unset until there is an outline. */
  onContinue?(): void;
}

function hintFor({ tool, centre, rings: [outline = []] }: Drawing): string {
  if (tool === 'circle') return centre ? 'Tap the map to move the centre.' : 'Tap the map to set the centre.';
  if (tool === 'hole')
    return outline.length < 3 ? 'Draw the outline first.' : 'Tap the corners of a part to leave out.';
  return outline.length < 3 ? 'Tap the map to add corners.' : 'Hold and drag a corner to move it.';
}

export function DrawingBar({ board: { drawing, adjust }, problem, onContinue }: Props): ReactNode {
  /** What is in the radius field while it is no radius. */
  const [unusable, setUnusable] = useState<string | null>(null);
  const circle = drawing.tool === 'circle';
  const badRadius = circle && unusable !== null;

  function changeRadius(typed: string): void {
    const metres = /^\d+$/.test(typed.trim()) ? Number(typed) : NaN;
    const usable = metres >= RADIUS_M.min && metres <= RADIUS_M.max;
    setUnusable(usable ? null : typed);
    if (usable) adjust((old) => withRadius(old, metres));
  }

  return (
    <>
      {circle && (
        <TextField
          label="Radius in metres"
          inputMode="numeric"
          returnKeyType="done"
          value={unusable ?? String(drawing.radiusM)}
          onChangeText={changeRadius}
          hint={hintFor(drawing)}
          error={badRadius ? `Enter a whole number from ${RADIUS_M.min} to ${RADIUS_M.max}.` : undefined}
        />
      )}
      {!circle && !problem && (
        <Text variant="small" color="muted" centred>
          {hintFor(drawing)}
        </Text>
      )}
      <Failure error={problem && new Refusal(problem)} />
      <Button
        title="Continue"
        disabled={!onContinue || problem !== null || badRadius}
        onPress={() => onContinue?.()}
      />
    </>
  );
}
