import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Points } from '@/components/settings/points';
import { Button } from '@/components/ui/button';
import { Failure } from '@/components/ui/notice';
import { BackHeader, Screen } from '@/components/ui/screen';
import { PasswordField } from '@/components/welcome/credential-fields';
import { passwordForm } from '@/domain/accounts/fields';
import { DELETION_GRACE, GRACE_DAYS } from '@/domain/privacy/contract';
import { useSignInDetails } from '@/hooks/accounts/use-sign-in-details';
import { confirm } from '@/hooks/feedback/confirm';
import { resolverFor } from '@/hooks/form-resolver';
import { useDeleteAccount } from '@/hooks/privacy/use-delete-account';
import { useNow } from '@/hooks/use-now';
import { formatDate } from '@/services/locale';

export function DeleteAccountScreen(): ReactNode {
  const { email } = useSignInDetails();
  const erasedOn = formatDate(useNow() + DELETION_GRACE);
  const deletion = useDeleteAccount();
  const { control, handleSubmit } = useForm({
    resolver: resolverFor(passwordForm),
    defaultValues: { password: '' },
  });

  async function ask(typed: { password: string } | null): Promise<void> {
    const sure = await confirm({
      title: 'Delete your account?',
      body: `After ${erasedOn} this cannot be undone.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (sure) deletion.mutate(typed);
  }

  return (
    <Screen
      header={<BackHeader title="Delete account" />}
      footer={
        <>
          <Failure error={deletion.error} />
          <Button
            kind="destructive"
            title={email ? 'Delete my account' : 'Confirm with Apple and delete'}
            busy={deletion.isPending}
            onPress={email ? handleSubmit(ask) : () => ask(null)}
          />
        </>
      }
    >
      <Points
        points={[
          ['eye-off', 'Right away', 'You, your check-ins and your photos vanish for everyone else.'],
          ['arrow-undo', `For ${GRACE_DAYS} days`, 'Sign in again, and you can restore everything.'],
          [
            'trash',
            `On ${erasedOn}`,
            'Your profile, check-ins, photos, friends, Buds and cosmetics are erased for good. Spots that you added stay, credited to "deleted user".',
          ],
        ]}
      />
      {email ? (
        <PasswordField
          control={control}
          name="password"
          autoComplete="current-password"
          hint="To confirm that it is you."
        />
      ) : null}
    </Screen>
  );
}
