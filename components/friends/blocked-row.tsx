import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/tokens';
import type { Appearance } from '@/domain/accounts/user';
import type { BlockedMember } from '@/domain/friends/contract';
import { actionKey, useAction } from '@/hooks/data/use-action';
import { confirm } from '@/hooks/feedback/confirm';
import { showFailure, showToast } from '@/hooks/feedback/toast';
import { openReport } from '@/hooks/moderation/report-sheet';
import { formatDate } from '@/services/locale';
import { Identity } from '../feed/byline';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { Column, Row } from '../ui/layout';

const UNAVAILABLE: Omit<Appearance, 'id'> = {
  handle: '',
  displayName: 'Unavailable',
  avatarUrl: null,
  frameItemId: null,
  bannerItemId: null,
  nameStyleItemId: null,
};

export function BlockedRow({ userId, person, blockedAt }: BlockedMember): ReactNode {
  const shown = person ?? { ...UNAVAILABLE, id: userId };
  const name = person?.displayName ?? 'this member';
  const unblock = useAction('unblockUser', {
    outdates: [actionKey('listBlocked')],
    onSuccess: () => showToast({ tone: 'success', title: 'Unblocked' }),
    onError: showFailure,
  });

  async function ask(): Promise<void> {
    const sure = await confirm({
      title: `Unblock ${name}?`,
      body: "They'll be able to find you, see your public check-ins and send you a request. You won't be friends.",
      confirmLabel: 'Unblock',
    });
    if (sure) unblock.mutate({ userId });
  }

  return (
    <Row gap={SPACE.tight} style={styles.row}>
      <Column grow>
        <Identity person={shown} detail={person ? undefined : formatDate(blockedAt)} />
      </Column>
      <IconButton
        icon="flag-outline"
        color="muted"
        label={`Report ${name}`}
        onPress={() => openReport({ targetType: 'user', targetId: userId })}
      />
      <Button
        small
        kind="secondary"
        title="Unblock"
        label={`Unblock ${name}`}
        busy={unblock.isPending}
        onPress={ask}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10 } });
