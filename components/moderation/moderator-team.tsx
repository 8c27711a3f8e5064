import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useMember } from '@/contexts/member';
import type { MemberRecord } from '@/domain/moderation/console';
import { handleForm } from '@/domain/moderation/contract';
import { useAction, useActionResult } from '@/hooks/data/use-action';
import { confirm } from '@/hooks/feedback/confirm';
import { showFailure, showToast } from '@/hooks/feedback/toast';
import { resolverFor } from '@/hooks/form-resolver';
import { CONSOLE_KEYS } from '@/hooks/moderation/use-console';
import { Button } from '../ui/button';
import { Card, Section } from '../ui/layout';
import { Failure } from '../ui/notice';
import { Sheet } from '../ui/sheet';
import { SkeletonRows } from '../ui/skeleton';
import { WhenLoaded } from '../ui/when-loaded';
import { HandleField } from './handle-field';
import { MemberLine } from './member-line';
import { standingText } from './wording';

function AppointSheet({ onClose }: { onClose(): void }): ReactNode {
  const form = useForm({ resolver: resolverFor(handleForm), defaultValues: { handle: '' } });
  const appoint = useAction('setRole', {
    outdates: CONSOLE_KEYS,
    onSuccess(_, { handle }) {
      showToast({ tone: 'success', title: `@${handle} is now a moderator` });
      onClose();
    },
  });
  return (
    <Sheet title="Add a moderator" onClose={onClose}>
      <FormProvider {...form}>
        <HandleField hint="They will see reports, and can suspend members and change zones." />
      </FormProvider>
      <Failure error={appoint.error} />
      <Button
        title="Make moderator"
        busy={appoint.isPending}
        onPress={form.handleSubmit(({ handle }) => appoint.mutate({ handle, role: 'moderator' }))}
      />
    </Sheet>
  );
}

function Colleague({ person }: { person: MemberRecord }): ReactNode {
  const { handle, displayName } = person;
  const isMe = useMember().me.id === person.id;
  const demote = useAction('setRole', { outdates: CONSOLE_KEYS, onError: showFailure });

  async function askToDemote(): Promise<void> {
    const sure = await confirm({
      title: `Take the role from ${displayName}?`,
      body: 'They lose the console at once, and stay a member.',
      confirmLabel: 'Take the role',
      destructive: true,
    });
    if (sure) demote.mutate({ handle, role: 'member' });
  }

  return (
    <MemberLine person={person} detail={isMe ? 'You' : (standingText(person) ?? 'Moderator')}>
      {!isMe && (
        <Button
          small
          kind="quiet"
          title="Demote"
          label={`Demote ${displayName}`}
          busy={demote.isPending}
          onPress={askToDemote}
        />
      )}
    </MemberLine>
  );
}

export function ModeratorTeam(): ReactNode {
  const team = useActionResult('listModerators', {});
  const [adding, setAdding] = useState(false);
  return (
    <Section
      title="Moderators"
      aside={
        <Button
          small
          kind="secondary"
          icon="add"
          title="Add"
          label="Add a moderator"
          onPress={() => setAdding(true)}
        />
      }
    >
      <WhenLoaded from={team} skeleton={<SkeletonRows count={1} />}>
        {(people) => (
          <Card>
            {people.map((person) => (
              <Colleague key={person.id} person={person} />
            ))}
          </Card>
        )}
      </WhenLoaded>
      {adding && <AppointSheet onClose={() => setAdding(false)} />}
    </Section>
  );
}
