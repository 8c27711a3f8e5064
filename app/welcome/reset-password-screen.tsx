import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { Failure, Notice } from '@/components/ui/notice';
import { BackHeader, Headline, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { EmailField } from '@/components/welcome/credential-fields';
import { resetForm } from '@/domain/accounts/fields';
import { useResetPassword } from '@/hooks/accounts/use-sign-in';
import { resolverFor } from '@/hooks/form-resolver';
import type { VisitorScreenProps } from './routes';

export function ResetPasswordScreen({ route }: VisitorScreenProps<'ResetPassword'>): ReactNode {
  const reset = useResetPassword();
  const { control, handleSubmit } = useForm({
    resolver: resolverFor(resetForm),
    defaultValues: route.params,
  });
  const submit = handleSubmit(({ email }) => reset.mutate(email));
  return (
    <Screen
      header={<BackHeader title="" />}
      footer={
        <Button
          title={reset.isSuccess ? 'Send again' : 'Send reset link'}
          busy={reset.isPending}
          onPress={submit}
        />
      }
    >
      <Headline eyebrow="Locked out?" title="Reset your password." />
      <Text color="muted">
        {"We'll mail you a link to choose a new one. It works once, and only for a short time."}
      </Text>
      <EmailField control={control} name="email" returnKeyType="send" onSubmitEditing={() => submit()} />
      <Failure error={reset.error} />
      {reset.isSuccess && (
        <Notice
          tone="success"
          title="Check your inbox"
          body={`If ${reset.variables} has an account, the link is on its way.`}
        />
      )}
    </Screen>
  );
}
