import { build } from 'esbuild';
import { functionsBuild } from './bundle-functions';
import { runScript } from './run-script';

runScript(async () => {
  await build(functionsBuild('functions'));
});
