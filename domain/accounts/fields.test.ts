import { birthDate, displayName, email, handle } from './fields';

test.each([
  [handle, '\uFEFF @Robin_1 ', 'Robin_1'],
  [email, ' Robin@Example.COM\u200B', 'robin@example.com'],
  [displayName, '  The\u0301o \n Marchand ', 'Théo Marchand'],
  [displayName, '\u202E<b>نور</b> 👩‍🌾\uD800', '<b>نور</b> 👩‍🌾'],
  [displayName, '🌄'.repeat(40), '🌄'.repeat(40)],
])('text as people type it is tidied: %#', (schema, typed, clean) => {
  expect(schema.parse(typed)).toBe(clean);
});

test.each([
  [handle, 'ab', 'at least 3'],
  [handle, 'a'.repeat(21), 'at most 20'],
  [handle, 'jürgen', 'only the letters'],
  [displayName, ' \u200B ', 'cannot be empty'],
  [birthDate, '2001-02-29', 'full date of birth'],
  [birthDate, '0099-01-01', 'Check the year'],
])('bad input names its cause: %#', (schema, typed, cause) => {
  expect(schema.safeParse(typed).error.issues[0].message).toContain(cause);
});
