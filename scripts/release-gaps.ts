import { parseEnv } from 'node:util';
import { createSourceFile, forEachChild, isPropertyAssignment, type Node, ScriptTarget } from 'typescript';
import { email } from '@/domain/accounts/fields';

const ADAPTERS = {
  media: 'a MediaStore',
  push: 'a PushGateway',
  mediaPrefixes: "the media store's URL prefixes",
};

/** Read, not run: the app's adapters may import native modules, which Node cannot load. */
function emptyProperties(source: string): string[] {
  const names: string[] = [];
  const visit = (node: Node): void => {
    if (isPropertyAssignment(node) && ['null', '[]'].includes(node.initializer.getText()))
      names.push(node.name.getText());
    forEachChild(node, visit);
  };
  visit(createSourceFile('operator.ts', source, ScriptTarget.Latest, true));
  return names;
}

/** What a release still lacks, a line for each. */
export function releaseGaps(env: NodeJS.Dict<string>, readText: (file: string) => string): string[] {
  const gaps = Object.keys(parseEnv(readText('.env.example')))
    .filter((name) => !env[name]?.trim())
    .map((name) => `${name} is not set`);
  if (env.CONTACT_EMAIL && !email.safeParse(env.CONTACT_EMAIL).success)
    gaps.push('CONTACT_EMAIL is not an e-mail address');
  if (env.FIREBASE_PROJECT_ID?.startsWith('demo-'))
    gaps.push('FIREBASE_PROJECT_ID names a project that exists only on the emulators');

  for (const file of ['app/operator.ts', 'functions/operator.ts']) {
    const empty = emptyProperties(readText(file));
    for (const [name, what] of Object.entries(ADAPTERS))
      if (empty.includes(name)) gaps.push(`${file} lacks ${what}`);
  }
  return gaps;
}
