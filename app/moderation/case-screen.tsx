import { useIsFetching } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { CaseFile } from '@/components/moderation/case-file';
import { ModeratorsOnly } from '@/components/moderation/moderators-only';
import { VerdictSheet } from '@/components/moderation/verdict-sheet';
import { Badge, OfflineBadge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { BackHeader, Screen } from '@/components/ui/screen';
import { WhenLoaded } from '@/components/ui/when-loaded';
import type { ScreenProps } from '@/constants/routes';
import { STATUS_NAMES, TARGET_NAMES } from '@/domain/moderation/report';
import type { Verdict } from '@/domain/moderation/verdicts';
import { actionKey, useActionResult } from '@/hooks/data/use-action';

const TITLE = 'Report';

function Case({ route, navigation }: ScreenProps<'Case'>): ReactNode {
  const loaded = useActionResult('getCase', { caseId: route.params.caseId }, { gcTime: 0 });
  const [deciding, setDeciding] = useState<{ verdict: Verdict | null } | null>(null);
  const { data: detail, offline } = loaded;
  const outdated = useIsFetching({ queryKey: actionKey('getCase') }) > 0 || offline;

  // After any other verdict the case stays on screen, so that a removal can be followed by a warning.
  function onDecided(verdict: Verdict): void {
    setDeciding(null);
    if (verdict === 'dismiss') navigation.goBack();
  }

  const header = (
    <BackHeader title={detail ? `${TARGET_NAMES[detail.targetType]} report` : TITLE}>
      {offline ? (
        <OfflineBadge />
      ) : (
        detail && (
          <Badge
            title={STATUS_NAMES[detail.status]}
            color={detail.status === 'open' ? 'primary' : 'success'}
          />
        )
      )}
    </BackHeader>
  );
  const footer = detail && (
    <Row>
      {detail.status === 'open' ? (
        <Button
          grow
          kind="secondary"
          title="Dismiss"
          disabled={outdated}
          onPress={() => setDeciding({ verdict: 'dismiss' })}
        />
      ) : (
        <Button grow kind="secondary" title="Done" onPress={navigation.goBack} />
      )}
      {detail.verdicts.some((verdict) => verdict !== 'dismiss') && (
        <Button grow title="Take action" disabled={outdated} onPress={() => setDeciding({ verdict: null })} />
      )}
    </Row>
  );

  return (
    <Screen header={header} footer={footer}>
      <WhenLoaded from={loaded}>{(data) => <CaseFile detail={data} />}</WhenLoaded>
      {detail && deciding && (
        <VerdictSheet
          detail={detail}
          verdict={deciding.verdict}
          onDecided={onDecided}
          onClose={() => setDeciding(null)}
        />
      )}
    </Screen>
  );
}

export function CaseScreen(props: ScreenProps<'Case'>): ReactNode {
  return (
    <ModeratorsOnly title={TITLE}>
      <Case {...props} />
    </ModeratorsOnly>
  );
}
