import * as z from 'zod/mini';
import { textLength, tidyLine, tidyParagraphs } from './text';

type TextField = z.ZodMiniString<string>;

export const id = z.string().check(z.regex(/^[A-Za-z0-9][\w-]{0,299}$/, 'That id is not valid.'));

/** Repeating a call with the same request id returns the first result instead of acting again. */
export const requestId = z.uuid();

export const point = z.object({
  lat: z.number().check(z.gte(-90), z.lte(90)),
  lng: z.number().check(z.gte(-180), z.lte(180)),
});

export const fix = z.extend(point, { accuracyM: z.number().check(z.gte(0)), mocked: z.boolean() });

function text(tidy: (typed: string) => string, min: number, max: number): TextField {
  const tooShort = min === 1 ? 'This cannot be empty.' : `Use at least ${min} characters.`;
  return z.string().check(
    z.overwrite(tidy),
    z.refine((value) => textLength(value) >= min, tooShort),
    z.refine((value) => textLength(value) <= max, `Use at most ${max} characters.`),
  );
}

export function line(min: number, max: number): TextField {
  return text(tidyLine, min, max);
}

export function paragraphs(max: number): TextField {
  return text(tidyParagraphs, 0, max);
}
