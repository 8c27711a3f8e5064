import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { MemberContext, useMember } from '@/contexts/member';

function HeldAccount({ children }: { children: ReactNode }): ReactNode {
  const { me: latest, circle, cache, offline } = useMember();
  const [me, setMe] = useState(latest);
  if (useIsFocused() && me !== latest) setMe(latest);
  const member = useMemo(() => ({ me, circle, cache, offline }), [me, circle, cache, offline]);
  return <MemberContext value={member}>{children}</MemberContext>;
}

/**
 * A `screenLayout`. Nearly every action changes the account, so a covered screen keeps the one that it last
 * showed, and does not draw again until it returns. Blocks reach it at once.
 */
export function calmWhileCovered({ children }: { children: ReactNode }): ReactElement {
  return <HeldAccount>{children}</HeldAccount>;
}
