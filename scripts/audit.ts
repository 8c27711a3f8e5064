import { auditDatabase } from './audit-database';
import { operatorServer } from './operator-server';
import { Complaint, runScript } from './run-script';

/** A finding without its figures, which may move between two readings. */
function subjectOf(finding: string): string {
  return finding.replace(/ (has|says) .*/, '');
}

runScript(async () => {
  const server = await operatorServer();
  // Members go on writing while the audit reads, so only what a second reading finds again counts.
  const suspects = new Set((await auditDatabase(server)).map(subjectOf));
  const findings =
    suspects.size === 0
      ? []
      : (await auditDatabase(server)).filter((finding) => suspects.has(subjectOf(finding)));
  if (findings.length > 0) throw new Complaint(findings.join('\n'));
  console.log('Balances, averages, tiles and circles all agree with their sources.');
});
