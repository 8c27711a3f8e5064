import declared from '@/firestore.indexes.json';
import { Complaint } from '@/scripts/run-script';
import { emulatorReports } from './emulator-reports';

/** The emulator also reports queries that only test for equality. Firestore serves those without an index. */
const EQUALITY_ONLY = [
  'checkIns: taggedUserIds contains, userId',
  'friendships: addresseeId, status',
  'friendships: requesterId, status',
  'ledger: refId, userId',
  'moderationLog: action, memberId',
  'notifications: actorId, userId',
  'ownership: itemId, userId',
  'photoVotes: photoId, userId',
  'photos: checkInId, spotId, uploaderId',
  'photos: shared, spotId, status',
  'photos: spotId, uploaderId',
  'reports: caseId, status',
  'reports: reporterId, status',
  'reports: targetId, targetType',
];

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
