import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import type { ScreenProps } from '@/constants/routes';
import { point } from '@/domain/fields';
import type { Point } from '@/domain/geo/point';
import { spotForm } from '@/domain/spots/contract';
import { usePosition } from '../location/use-position';

const newSpotForm = z.extend(spotForm, { pin: point });

type NewSpotForm = z.output<typeof newSpotForm>;

interface PinnedForm {
  form: UseFormReturn<NewSpotForm>;
  pin: Point;
  movePin(to: Point): void;
}

/** The pin is where the route says, as after a long press; else where a draft left it; else at `start`. */
export function useNewSpotForm({ route, navigation }: ScreenProps<'AddSpot'>, start: Point): PinnedForm {
  const [first] = useState({ lat: start.lat, lng: start.lng });
  const form = useForm<NewSpotForm>({
    resolver: zodResolver(newSpotForm),
    defaultValues: { name: '', description: '', pin: first },
  });
  const drafted = useWatch({ control: form.control, name: 'pin' });
  const pin = point.safeParse(route.params).data ?? drafted;

  function movePin({ lat, lng }: Point): void {
    navigation.setParams({ lat, lng });
    form.setValue('pin', { lat, lng });
  }

  // Opened before the first fix, `start` is only a guess.
  const leaveGuess = useEffectEvent(
    (fix: Point) => pin.lat === first.lat && pin.lng === first.lng && movePin(fix),
  );
  useEffect(() => usePosition.subscribe(({ fix }, before) => fix && !before.fix && leaveGuess(fix)), []);

  return { form, pin, movePin };
}
