import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import type { z } from 'zod/v3';
import { point } from '@/domain/fields';
import type { Point } from '@/domain/geo/point';
import { inRange } from '@/domain/geo/presence';
import { spotForm } from '@/domain/spots/contract';
import { resolverFor } from '../form-resolver';

const newSpotForm = spotForm.extend({ pin: point });

type NewSpotForm = z.output<typeof newSpotForm>;

interface PinnedForm {
  form: UseFormReturn<NewSpotForm>;
  pin: Point;
  movePin(to: Point): void;
}

/** The pin begins at `start`. A restored draft keeps its own pin, unless that is somewhere else entirely. */
export function useNewSpotForm(start: Point): PinnedForm {
  const [first] = useState({ lat: start.lat, lng: start.lng });
  const [moved, setMoved] = useState(false);
  const form = useForm<NewSpotForm>({
    resolver: resolverFor(newSpotForm),
    defaultValues: { name: '', description: '', pin: first },
  });
  const drafted = useWatch({ control: form.control, name: 'pin' });

  return {
    form,
    pin: moved || inRange(drafted, first) ? drafted : first,
    movePin({ lat, lng }) {
      setMoved(true);
      form.setValue('pin', { lat, lng });
    },
  };
}
