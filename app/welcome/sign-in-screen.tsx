import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { Segmented } from '@/components/ui/choices';
import { Row } from '@/components/ui/layout';
import { Failure, Notice } from '@/components/ui/notice';
import { BackHeader, Headline, Screen } from '@/components/ui/screen';
import { AppleButton } from '@/components/welcome/apple-button';
import { EmailField, PasswordField } from '@/components/welcome/credential-fields';
import { ARTICLES } from '@/constants/articles';
import { PASSWORD_MIN, signInForm, signUpForm } from '@/domain/accounts/fields';
import { isUnreachable } from '@/domain/refusal';
import { useEnter } from '@/hooks/accounts/use-sign-in';
import { resolverFor } from '@/hooks/form-resolver';
import type { VisitorScreenProps } from './routes';

const MODES = { signUp: 'Create account', signIn: 'Sign in' };

export function SignInScreen({ navigation }: VisitorScreenProps<'SignIn'>): ReactNode {
  const [mode, setMode] = useState<keyof typeof MODES>('signUp');
  const isNew = mode === 'signUp';
  const enter = useEnter();
  const { control, handleSubmit, getValues, clearErrors, setFocus } = useForm({
    resolver: resolverFor(isNew ? signUpForm : signInForm),
    defaultValues: { email: '', password: '' },
  });
  const submit = handleSubmit((credentials) => enter.mutate({ by: mode, credentials }));

  function switchTo(next: typeof mode): void {
    setMode(next);
    clearErrors();
    enter.reset();
  }

  return (
    <Screen
      header={<BackHeader title="" />}
      footer={
        <>
          <Failure error={enter.error} />
          <Button
            title={isUnreachable(enter.error) ? 'Try again' : MODES[mode]}
            busy={enter.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <Headline eyebrow="Highground" title={isNew ? 'Come on up.' : 'Welcome back.'} />
      <Segmented label="Account" options={MODES} value={mode} onChange={switchTo} />
      <AppleButton onPress={() => enter.mutate({ by: 'apple' })} />
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        autoComplete={isNew ? 'new-password' : 'current-password'}
        hint={isNew ? `At least ${PASSWORD_MIN} characters.` : undefined}
        onSubmitEditing={() => submit()}
      />
      {isNew ? (
        <>
          <Notice
            icon="lock-closed"
            title="Private from the start"
            body="Other members never see your e-mail or date of birth, and your check-ins go only to friends unless you choose otherwise."
          />
          <Row wrap>
            {(['privacy', 'community-rules'] as const).map((name) => (
              <Button
                key={name}
                small
                grow
                kind="quiet"
                title={ARTICLES[name].title}
                onPress={() => navigation.navigate('Article', { name })}
              />
            ))}
          </Row>
        </>
      ) : (
        <Button
          small
          kind="quiet"
          title="Forgot your password?"
          onPress={() => navigation.navigate('ResetPassword', { email: getValues('email') })}
        />
      )}
    </Screen>
  );
}
