import '@/dev/stack/own-ports';
import { runStack } from '@/dev/stack/lifetime';
import { findChromium, requireEmulatorTools } from '@/dev/stack/prerequisites';
import { requireDeclaredIndexes } from './support/indexes';
import { requireRuleCoverage } from './support/rule-coverage';
import { run, serveExportedApp, serveThroughMetro, startFreshBackend } from '@/dev/stack/test-stack';

runStack(async () => {
  requireEmulatorTools();
  findChromium();

  if (process.argv.includes('--screenshots')) {
    await Promise.all([startFreshBackend(), serveExportedApp()]);
    await run('playwright', ['test', '--project', 'screens']);
    console.log('The screenshots are in .local/screenshots.');
    return 0;
  }

  await run('jest', [
    '--selectProjects',
    'logic',
    'ios',
    'android',
    '--testPathIgnorePatterns',
    '<rootDir>/test/',
  ]);
  const [stopServing] = await Promise.all([serveExportedApp(), startFreshBackend()]);
  await run('jest', ['--roots', '<rootDir>/test']);
  await run('playwright', ['test', '--project', 'screens', '--project', 'journeys']);

  // A development bundle loads its modules in another way, and React checks more in it.
  await stopServing();
  await serveThroughMetro();
  await run('playwright', ['test', 'dev-panel', '--project', 'journeys']);

  await requireDeclaredIndexes();
  await requireRuleCoverage();
  return 0;
});
