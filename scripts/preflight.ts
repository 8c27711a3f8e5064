import { readFileSync } from 'node:fs';
import { loadEnv } from './load-env';
import { releaseGaps } from './release-gaps';
import { Complaint, runScript } from './run-script';

runScript(async () => {
  // EAS runs this before every build, and only a store build has to be complete.
  if ((process.env.EAS_BUILD_PROFILE ?? 'production') !== 'production') return;
  const gaps = releaseGaps(loadEnv(), (file) => readFileSync(file, 'utf8'));
  if (gaps.length > 0)
    throw new Complaint(
      `Not ready to release (see docs/releasing.md):\n${gaps.map((gap) => `- ${gap}`).join('\n')}`,
    );
  console.log('Ready to release.');
});
