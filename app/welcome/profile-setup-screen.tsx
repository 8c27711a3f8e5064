import { type ReactNode, useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { AvatarPicker } from '@/components/photos/avatar-picker';
import { Button } from '@/components/ui/button';
import { Failure } from '@/components/ui/notice';
import { Headline, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { FormField } from '@/components/ui/text-field';
import { BirthDateField } from '@/components/welcome/birth-date-field';
import { useAdapters } from '@/contexts/adapters';
import { isAdult } from '@/domain/accounts/age';
import { HANDLE_LENGTH, profileForm } from '@/domain/accounts/fields';
import { Refusal } from '@/domain/refusal';
import { useAgeGate, utcOffsetAt } from '@/hooks/accounts/use-age-gate';
import { useCreateProfile, useHandleIsFree } from '@/hooks/accounts/use-profile-setup';
import { useSignOut } from '@/hooks/accounts/use-sign-in';
import { resolverFor } from '@/hooks/form-resolver';
import { useUploads } from '@/hooks/photos/use-uploads';

export function ProfileSetupScreen(): ReactNode {
  // After a restart the age gate's answer is gone, so this screen asks again.
  const { birthDate } = useAgeGate();
  const { control, handleSubmit } = useForm({
    resolver: resolverFor(profileForm),
    defaultValues: { handle: '', displayName: '', birthDate: birthDate ?? '' },
    mode: 'onTouched',
  });
  const handleIsFree = useHandleIsFree(useWatch({ control, name: 'handle' }));
  const displayName = useWatch({ control, name: 'displayName' });
  const create = useCreateProfile();
  const signOut = useSignOut();
  const { connection, clock } = useAdapters();
  const [userId] = useState(connection.auth.currentUser?.uid ?? '');
  const uploads = useUploads(userId);
  const [avatarUrl, setAvatarUrl] = useState<string | null>(null);
  const [uploading, setUploading] = useState(false);

  /** Someone who leaves here has no account whose erasure would remove their picture later. */
  async function dropAvatar(): Promise<void> {
    setAvatarUrl(null);
    if (avatarUrl) await uploads.remove([avatarUrl]);
  }

  const submit = handleSubmit(async (profile) => {
    const adult = isAdult(profile.birthDate, clock.now(), utcOffsetAt(clock.now()));
    if (!adult) await dropAvatar();
    create.mutate({ ...profile, avatarUrl: adult ? avatarUrl : null });
  });

  return (
    <Screen
      header={
        <Headline eyebrow="Last step" title="Your profile">
          <Button small kind="quiet" title="Sign out" onPress={() => void dropAvatar().finally(signOut)} />
        </Headline>
      }
      footer={
        <>
          <Failure error={create.error} />
          <Button
            title="Open the map"
            busy={create.isPending || create.isSuccess}
            disabled={uploading}
            onPress={submit}
          />
        </>
      }
    >
      <Text color="muted">{'Other members see your handle and name. Neither has to be your real one.'}</Text>
      <AvatarPicker
        userId={userId}
        displayName={displayName}
        value={avatarUrl}
        onChange={setAvatarUrl}
        onBusyChange={setUploading}
      />
      <FormField
        control={control}
        name="handle"
        label="Handle"
        autoCapitalize="none"
        autoCorrect={false}
        leading={<Text color="muted">@</Text>}
        hint={
          handleIsFree
            ? 'That handle is free.'
            : `${HANDLE_LENGTH.min}–${HANDLE_LENGTH.max} letters, digits or underscores. Friends find you by it.`
        }
        hintColor={handleIsFree ? 'success' : 'muted'}
        error={handleIsFree === false ? new Refusal('handle-taken').message : undefined}
      />
      <FormField control={control} name="displayName" label="Display name" autoCapitalize="words" />
      {!birthDate && (
        <Controller
          control={control}
          name="birthDate"
          render={({ field, fieldState }) => (
            <BirthDateField value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
          )}
        />
      )}
    </Screen>
  );
}
