import path from 'node:path';
import { parseArgs } from 'node:util';
import { isRefusal } from '@/domain/refusal';
import { counted, tidyLine } from '@/domain/text';
import type { SpotEffect } from '@/domain/zones/zone';
import { find } from '@/functions/core/reads';
import { Work } from '@/functions/core/work';
import { planImport, type Progress, rehearseImport, runImport } from '@/functions/zones/import-zones';
import { flipSwitch, followSwitch, importIdOf, zoneImports } from '@/functions/zones/imports';
import { operatorServer } from './operator-server';
import { Complaint, runScript } from './run-script';
import { outlineSites } from './zones/outline-sites';
import { readFeatures } from './zones/read-features';

const WIDEST_BUFFER_M = 5000;

const USAGE = `Usage: npm run zones:import -- FILE --buffer METRES [--name NAME] [--dry-run] [--replace]
       npm run zones:import -- --off NAME
       npm run zones:import -- --on NAME

  FILE       GeoJSON with the protected sites
  --buffer   how far each zone reaches beyond its site: 100 in Germany, 20 in Ontario
  --name     what to call the import; the file's name by default
  --dry-run  say what would change, and change nothing
  --replace  go on even though most zones of the import with this name would be removed
  --off      lift every zone of an import; --on brings them back`;

const OPTIONS = {
  buffer: { type: 'string' },
  name: { type: 'string' },
  'dry-run': { type: 'boolean' },
  replace: { type: 'boolean' },
  off: { type: 'string' },
  on: { type: 'string' },
  help: { type: 'boolean' },
} as const;

type Options = ReturnType<typeof parseArgs<{ options: typeof OPTIONS }>>['values'];

function metresFrom(typed: string | undefined): number {
  const metres = Number(/^(\d+(?:\.\d{1,2})?)\s*m?$/i.exec(typed?.trim() ?? '')?.[1]);
  if (metres <= WIDEST_BUFFER_M) return metres;
  throw new Complaint(
    `Give --buffer in metres, from 0 to ${WIDEST_BUFFER_M}: 100 in Germany, 20 in Ontario.`,
  );
}

/** Prints every tenth of the way, to standard error so that the result can be piped. */
function progressOf(activity: string): Progress {
  let shown = 0;
  return (done, total) => {
    const tenths = Math.floor((done * 10) / total);
    if (tenths === shown) return;
    shown = tenths;
    const ending = process.stderr.isTTY && done < total ? '\r' : '\n';
    process.stderr.write(`${activity}: ${done} of ${total}${ending}`);
  };
}

function printEffect({ hidden, restored }: SpotEffect): void {
  console.log(`Spots: ${hidden} hidden, ${restored} restored.`);
}

async function importFile(file: string, options: Options): Promise<void> {
  const dryRun = options['dry-run'];
  const bufferM = metresFrom(options.buffer);
  const name = tidyLine(options.name ?? '') || path.parse(file).name;
  // npm runs scripts in the project's root, wherever the command was typed.
  const features = await readFeatures(path.resolve(process.env.INIT_CWD ?? '', file));
  const server = await operatorServer();

  const { zones, skipped } = outlineSites(features, bufferM, progressOf('Outlining'));
  for (const { feature, cause } of skipped) console.log(`Skipped ${feature}: ${cause}`);
  if (zones.length === 0) throw new Complaint('No feature could be imported. Nothing was changed.');

  const plan = await planImport(server, { name, bufferM }, zones);
  // Export tools give every file the same name, and one city's must not lift the zones of another.
  if (plan.missing * 2 > plan.earlier && !options.replace)
    throw new Complaint(
      `The import “${name}” has ${counted(plan.earlier, 'zone')}, and this file lacks ${plan.missing} of them. ` +
        'Give another --name to add this file beside it, or --replace to remove those. Nothing was changed.',
    );

  const outcome = dryRun
    ? await rehearseImport(server, plan, progressOf('Comparing'))
    : await runImport(server, plan, progressOf('Saving'));
  const { added, updated, unchanged, removed, edited } = outcome;
  console.log(
    `${dryRun ? 'Dry run of' : 'Imported'} “${name}” at ${bufferM} m: ${counted(features.length, 'feature')}, ${skipped.length} skipped.`,
  );
  console.log(
    `Zones: ${added} added, ${updated} updated, ${unchanged} unchanged, ${removed} removed, ${edited} left as moderators edited them.`,
  );
  printEffect(outcome);
  if (dryRun) console.log('Nothing was changed.');
}

async function switchImport(name: string, active: boolean): Promise<void> {
  const server = await operatorServer();
  const imports = await find(zoneImports(server));
  const chosen = imports.find(({ id }) => id === importIdOf(name));
  if (!chosen)
    throw new Complaint(
      `No import is called “${name}”. There are: ${imports.map((each) => each.name).join(', ') || 'none'}.`,
    );

  await Work.run(server, (work) => flipSwitch(work, { importId: chosen.id, active }, null));
  const effect = await followSwitch(server, chosen.id);
  console.log(`“${chosen.name}” is switched ${active ? 'on' : 'off'}.`);
  printEffect(effect);
}

runScript(async () => {
  const { values, positionals } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (values.help) return console.log(USAGE);
  const [subject, ...surplus] = [...positionals, values.on, values.off].filter((each) => each !== undefined);
  if (!subject || surplus.length > 0) throw new Complaint(USAGE);
  if (positionals.length === 0 && Object.keys(values).length > 1)
    throw new Complaint('--on and --off take no other option.');

  try {
    await (positionals.length > 0 ? importFile(subject, values) : switchImport(subject, 'on' in values));
  } catch (error) {
    throw isRefusal(error, 'zones-too-dense') ? new Complaint(error.message) : error;
  }
});
