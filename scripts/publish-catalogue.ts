import { publishCatalogue } from '@/functions/catalogue/publish';
import { operatorServer } from './operator-server';
import { runScript } from './run-script';

runScript(async () => {
  const published = await publishCatalogue(await operatorServer());
  for (const [collection, count] of Object.entries(published))
    console.log(`${collection}: ${count} published`);
});
