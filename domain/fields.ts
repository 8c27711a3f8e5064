// Metro cannot shake Zod 4, whose locales and compiler would add half a megabyte to the app.
import { z } from 'zod/v3';
import { textLength, tidyLine, tidyParagraphs } from './text';

type TextField = z.ZodType<string>;

export const id = z.string().regex(/^[A-Za-z0-9][\w-]{0,299}$/, 'That id is not valid.');

/** Repeating a call with the same request id returns the first result instead of acting again. */
export const requestId = z.string().uuid();

export const point = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const fix = point.extend({ accuracyM: z.number().finite().min(0), mocked: z.boolean() });

function text(tidy: (typed: string) => string, min: number, max: number): TextField {
  const tooShort = min === 1 ? 'This cannot be empty.' : `Use at least ${min} characters.`;
  return z
    .string()
    .transform(tidy)
    .refine((value) => textLength(value) >= min, tooShort)
    .refine((value) => textLength(value) <= max, `Use at most ${max} characters.`);
}

export function line(min: number, max: number): TextField {
  return text(tidyLine, min, max);
}

export function paragraphs(max: number): TextField {
  return text(tidyParagraphs, 0, max);
}
