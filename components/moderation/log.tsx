import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMember } from '@/contexts/member';
import { useModerationLog } from '@/hooks/moderation/use-console';
import { EmptyState } from '../ui/empty-state';
import { ListGroup } from '../ui/list';
import { ConsoleList } from './console-list';
import { LogRow } from './log-row';

export function Log(): ReactNode {
  const navigation = useNavigation();
  const { me } = useMember();
  return (
    <ConsoleList
      list={useModerationLog()}
      empty={
        <EmptyState
          icon="document-text"
          title="No decisions yet"
          body="Each one is recorded here: who, when and why."
        />
      }
    >
      {(line) => {
        const caseId = line.memberId === me.id ? null : line.caseId;
        return (
          <ListGroup>
            <LogRow
              line={line}
              onPress={caseId ? () => navigation.navigate('Case', { caseId }) : undefined}
            />
          </ListGroup>
        );
      }}
    </ConsoleList>
  );
}
