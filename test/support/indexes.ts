import { availableParallelism } from 'node:os';
import { PROJECT_ID } from '@/dev/ports';
import { LOCAL_ONLY } from '@/dev/server/environment';
import declared from '@/firestore.indexes.json';
import { Complaint } from '@/scripts/run-script';

/** The journeys' project, and one for each Jest worker. */
const PROJECTS = [
  PROJECT_ID,
  ...Array.from({ length: availableParallelism() }, (_, index) => `demo-test-${index + 1}`),
];

/** The emulator also reports queries that only test for equality. Firestore serves those without an index. */
const EQUALITY_ONLY: string[] = [];

export function emulatorReports(name: (project: string) => string) {
  return Promise.all(
    PROJECTS.map(async (project) =>
      (
        await fetch(
          `http://${LOCAL_ONLY.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${project}:${name(project)}`,
        )
      ).json(),
    ),
  );
}

function describe(collection, fields) {
  const named = fields.filter(({ fieldPath }) => fieldPath !== '__name__');
  const suffixes = { ASCENDING: '', DESCENDING: ' desc', CONTAINS: ' contains' };
  return `${collection}: ${named.map(({ fieldPath, order, arrayConfig }) => fieldPath + suffixes[order ?? arrayConfig]).join(', ')}`;
}

/** The emulator runs any query. Production refuses one whose index is missing. */
export async function requireDeclaredIndexes() {
  const usage = await emulatorReports(
    (project) => `indexUsage?database=projects/${project}/databases/(default)`,
  );
  const needed = new Set(
    usage
      .flatMap(({ reports = [] }) => reports)
      .map(({ index }) => describe(index.name.split('/').at(-3), index.fields)),
  );
  const known = [
    ...EQUALITY_ONLY,
    ...declared.indexes.map(({ collectionGroup, fields }) => describe(collectionGroup, fields)),
  ];
  const missing = [...needed].filter((index) => !known.includes(index));

  if (needed.size === 0) throw new Complaint('The emulator reported no index use at all.');
  if (missing.length > 0) throw new Complaint(`firestore.indexes.json lacks:\n${missing.join('\n')}`);
  console.log(`Every index that the queries needed is declared (${needed.size}).`);
}
