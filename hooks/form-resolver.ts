import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod/v3';

/**
 * Checks a form by the schema that the server uses, and gives each field its first error. On phones the
 * resolvers package would bundle a second react-hook-form and all of Zod 4.
 */
export function resolverFor<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, z.ZodTypeDef, Typed>,
): Resolver<Typed, unknown, Parsed> {
  return (typed) => {
    const parsed = schema.safeParse(typed);
    if (parsed.success) return { values: parsed.data, errors: {} };
    const errors = parsed.error.issues.map(({ path, code, message }) => [path[0], { type: code, message }]);
    return { values: {}, errors: Object.fromEntries(errors.reverse()) as FieldErrors<Typed> };
  };
}
