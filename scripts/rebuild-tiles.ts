import { counted } from '@/domain/text';
import { rebuildTiles } from '@/functions/map/rebuild';
import { operatorServer } from './operator-server';
import { runScript } from './run-script';

runScript(async () => {
  const { spots, mended } = await rebuildTiles(await operatorServer());
  console.log(`Read ${counted(spots, 'spot')} and mended ${counted(mended, 'document')}.`);
});
