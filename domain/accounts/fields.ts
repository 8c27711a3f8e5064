import { z } from 'zod/v3';
import { line } from '../fields';
import { tidyLine } from '../text';

export const HANDLE_LENGTH = { min: 3, max: 20 } as const;
export const DISPLAY_NAME_MAX = 40;
export const PASSWORD_MIN = 8;
export const EARLIEST_BIRTH_DATE = '1900-01-01';

function bareHandle(typed: string): string {
  return tidyLine(typed).replace(/^@/, '');
}

/** `handles/{handleKey(handle)}`. The `@` keeps `__name__` and its like, which Firestore reserves, usable. */
export function handleKey(typed: string): string {
  return `@${bareHandle(typed).toLowerCase()}`;
}

export const handle = z
  .string()
  .transform(bareHandle)
  .pipe(
    z
      .string()
      .regex(/^\w*$/, 'Use only the letters A–Z, digits and underscores.')
      .min(HANDLE_LENGTH.min, `Use at least ${HANDLE_LENGTH.min} characters.`)
      .max(HANDLE_LENGTH.max, `Use at most ${HANDLE_LENGTH.max} characters.`),
  );

export const displayName = line(1, DISPLAY_NAME_MAX);

export const birthDate = z
  .string()
  .date('Enter your full date of birth.')
  .refine((date) => date >= EARLIEST_BIRTH_DATE, 'Check the year.');

export const email = z
  .string()
  .transform((typed) => tidyLine(typed).toLowerCase())
  .pipe(z.string().regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an e-mail address, like you@example.com.'));

export const signInForm = z.object({
  email,
  password: z.string().min(1, 'Enter your password.'),
});

export const signUpForm = z.object({
  email,
  password: z.string().min(PASSWORD_MIN, `Use at least ${PASSWORD_MIN} characters.`),
});

export type Credentials = z.output<typeof signInForm>;

export const resetForm = z.object({ email });

export const profileForm = z.object({ handle, displayName, birthDate });

export const passwordForm = signInForm.pick({ password: true });
