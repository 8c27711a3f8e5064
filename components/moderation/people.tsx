import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/tokens';
import type { MemberRecord } from '@/domain/moderation/console';
import { useAction } from '@/hooks/data/use-action';
import { showToast } from '@/hooks/feedback/toast';
import { CONSOLE_KEYS, useSuspended } from '@/hooks/moderation/use-console';
import { Button } from '../ui/button';
import { Card, Column } from '../ui/layout';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { ConsoleList } from './console-list';
import { ExplanationForm } from './explanation-form';
import { MemberLine } from './member-line';
import { ModeratorTeam } from './moderator-team';
import { standingText, suggestedReasons } from './wording';

function LiftSheet({ person, onClose }: { person: MemberRecord; onClose(): void }): ReactNode {
  const lift = useAction('liftSuspension', {
    outdates: CONSOLE_KEYS,
    onSuccess() {
      showToast({ tone: 'success', title: 'Suspension lifted' });
      onClose();
    },
  });
  return (
    <Sheet title="Lift suspension" onClose={onClose}>
      <MemberLine person={person} detail={standingText(person) ?? ''} />
      <ExplanationForm
        draftKey={`lift/${person.id}`}
        suggestions={suggestedReasons('restore', [])}
        submitTitle="Lift suspension"
        onSubmit={(input) => lift.mutateAsync({ ...input, userId: person.id })}
      />
    </Sheet>
  );
}

/** The moderators, and everyone who is suspended. */
export function People(): ReactNode {
  const suspended = useSuspended();
  const [lifting, setLifting] = useState<MemberRecord | null>(null);
  const header = (
    <Column gap={SPACE.section} style={styles.header}>
      <ModeratorTeam />
      <Text role="heading" variant="heading">
        Suspended
      </Text>
    </Column>
  );
  return (
    <>
      <ConsoleList list={suspended} header={header} empty={<Text color="muted">Nobody is suspended.</Text>}>
        {(person) => (
          <Card>
            <MemberLine person={person} detail={standingText(person) ?? ''}>
              <Button
                small
                kind="secondary"
                title="Lift"
                label={`Lift the suspension of ${person.displayName}`}
                onPress={() => setLifting(person)}
              />
            </MemberLine>
          </Card>
        )}
      </ConsoleList>
      {lifting && <LiftSheet person={lifting} onClose={() => setLifting(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.gap } });
