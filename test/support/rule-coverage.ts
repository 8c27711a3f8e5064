import { readFileSync } from 'node:fs';
import { Complaint } from '@/scripts/run-script';
import { emulatorReports } from './emulator-reports';

function flatten(nodes = []) {
  return nodes.flatMap((node) => [node, ...flatten(node.children)]);
}

/** Fails unless the tests have made the emulator evaluate every expression in firestore.rules. */
export async function requireRuleCoverage() {
  const expressions = (await emulatorReports(() => 'ruleCoverage')).flatMap(({ report }) => flatten(report));
  const placeOf = ({ sourcePosition }) => `${sourcePosition.currentOffset}-${sourcePosition.endOffset}`;
  const evaluated = new Set(expressions.filter(({ values }) => values?.length > 0).map(placeOf));
  const lines = readFileSync('firestore.rules', 'utf8').split('\n');
  const missed = new Set(
    expressions
      .filter((node) => !evaluated.has(placeOf(node)))
      .map(({ sourcePosition: { line } }) => `${line}: ${lines[line - 1].trim()}`),
  );

  if (evaluated.size === 0) throw new Complaint('The emulator reported no rule coverage at all.');
  if (missed.size > 0)
    throw new Complaint(`No test reached these lines of firestore.rules:\n${[...missed].join('\n')}`);
  console.log(`Every expression in the rules was evaluated (${evaluated.size}).`);
}
