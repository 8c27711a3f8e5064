import type { ParsedInput } from '@/domain/actions';
import { Refusal } from '@/domain/refusal';
import { outlineProblem, polygonOf } from '@/domain/zones/outline';
import { boundsOf, type ZoneShape } from '@/domain/zones/zone';
import type { Handler } from '../core/area';
import { read } from '../core/reads';
import { writeLog } from '../moderation/log';
import { runSpotCheck } from './spot-checks';
import { forecast } from './spots-under';
import { storeZones, zoneOf } from './store-zones';

function checkedOutline(input: ParsedInput<'previewZone'>): Pick<ZoneShape, 'polygon' | 'bounds'> {
  const polygon = polygonOf(input.polygon.coordinates);
  const problem = outlineProblem(polygon);
  if (problem) throw new Refusal(problem);
  return { polygon, bounds: boundsOf(polygon) };
}

export const previewZone: Handler<'previewZone'> = async (call, input) => {
  const outline = checkedOutline(input);
  const stored = input.zoneId ? await read(call.db.restrictedZones.doc(input.zoneId)) : null;
  return forecast(call, {
    leaving: stored ? [stored] : [],
    arriving: input.active ? [{ ...outline, id: '', name: '' }] : [],
  });
};

export const saveZone: Handler<'saveZone'> = async (call, input) => {
  const { name, source, active } = input;
  const outline = checkedOutline(input);
  const { zoneId, checkId } = await call.commit(async (work, moderator) => {
    const { restrictedZones } = work.db;
    const stored = input.zoneId ? await work.read(restrictedZones.doc(input.zoneId)) : null;
    if (input.zoneId && !stored) throw new Refusal('not-found');

    const after = {
      ...outline,
      id: stored?.id ?? restrictedZones.doc().id,
      name,
      source,
      active,
      importId: null,
    };
    writeLog(work, {
      action: stored?.active && !active ? 'liftZone' : 'saveZone',
      moderatorId: moderator.id,
      label: name,
    });
    return {
      zoneId: after.id,
      checkId: await storeZones(work, [{ before: stored && zoneOf(stored), after }]),
    };
  });
  return { zoneId, ...(await runSpotCheck(call, checkId)) };
};
