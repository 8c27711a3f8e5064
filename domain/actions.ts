import type { z } from 'zod/v3';
import { accountActions } from './accounts/contract';
import { achievementActions } from './achievements/contract';
import { checkInActions } from './check-ins/contract';
import { friendActions } from './friends/contract';
import { moderationActions } from './moderation/contract';
import { photoActions } from './photos/contract';
import { placeActions } from './places/contract';
import { privacyActions } from './privacy/contract';
import { searchActions } from './search/contract';
import { spotActions } from './spots/contract';
import { storeActions } from './store/contract';
import { zoneActions } from './zones/contract';

/** Everything that the app can ask of the server. */
export const ACTIONS = {
  ...accountActions,
  ...achievementActions,
  ...checkInActions,
  ...friendActions,
  ...moderationActions,
  ...photoActions,
  ...placeActions,
  ...privacyActions,
  ...searchActions,
  ...spotActions,
  ...storeActions,
  ...zoneActions,
};

export type ActionName = keyof typeof ACTIONS;
export type ActionAccess<Name extends ActionName> = (typeof ACTIONS)[Name]['access'];
/** What a caller sends. */
export type ActionInput<Name extends ActionName> = z.input<(typeof ACTIONS)[Name]['input']>;
/** What a handler receives: checked and tidied. */
export type ParsedInput<Name extends ActionName> = z.output<(typeof ACTIONS)[Name]['input']>;
export type ActionResult<Name extends ActionName> = Exclude<(typeof ACTIONS)[Name]['result'], undefined>;

export type CallableName = 'api' | 'places';

export const FUNCTIONS_REGION = 'us-central1';

/** Only `places` holds the gazetteer, so that `api` starts fast and stays small. */
export function callableFor(name: ActionName): CallableName {
  return name in placeActions ? 'places' : 'api';
}
