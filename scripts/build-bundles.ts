import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { exportRelease } from './export-release';
import { Complaint, runScript } from './run-script';

const TOOLING = /^(\.\.\/|\/)*(dev|test|bench)\/|node_modules\/maplibre-gl/;

/** A bundle's source map lists every file that went into it. */
function requireNoTooling(bundle: string): void {
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as { sources: string[] };
  if (!sources.some((source) => /^(\.\.\/|\/)*domain\//.test(source)))
    throw new Complaint(`The source map of ${bundle} names files in an unknown way.`);
  const strays = sources.filter((source) => TOOLING.test(source));
  if (strays.length > 0) throw new Complaint(`${bundle} holds development code:\n${strays.join('\n')}`);
  console.log(
    `${bundle}: ${(readFileSync(bundle).length / 1e6).toFixed(2)} MB from ${sources.length} files, none of them from dev/`,
  );
}

runScript(async () => {
  execFileSync('npm', ['run', '--silent', 'build:functions'], { stdio: 'inherit' });
  ['functions/lib/index.js', ...exportRelease(['ios', 'android'])].forEach(requireNoTooling);
});
