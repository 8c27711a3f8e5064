import { type ReactNode, useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { PostingNotice } from '@/components/accounts/posting-notice';
import { AvatarPicker } from '@/components/photos/avatar-picker';
import { ProfileHeader } from '@/components/profile/profile-header';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { ListGroup, ListRow } from '@/components/ui/list';
import { Failure } from '@/components/ui/notice';
import { BackHeader, Screen } from '@/components/ui/screen';
import { FormField } from '@/components/ui/text-field';
import type { ScreenProps } from '@/constants/routes';
import { useMember } from '@/contexts/member';
import { editProfileForm } from '@/domain/accounts/contract';
import { DISPLAY_NAME_MAX } from '@/domain/accounts/fields';
import { tidyLine } from '@/domain/text';
import { useIsOnline } from '@/hooks/data/loaded';
import { useAction } from '@/hooks/data/use-action';
import { showToast } from '@/hooks/feedback/toast';
import { resolverFor } from '@/hooks/form-resolver';
import { useLeaveGuard } from '@/hooks/use-leave-guard';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const { me } = useMember();
  const online = useIsOnline();
  const [uploading, setUploading] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: resolverFor(editProfileForm),
    defaultValues: { displayName: me.displayName, avatarUrl: me.avatarUrl },
    mode: 'onTouched',
  });
  const { isDirty, dirtyFields } = formState;
  const { value: avatarUrl, onChange: setAvatarUrl } = useController({ control, name: 'avatarUrl' }).field;
  const displayName = tidyLine(useWatch({ control, name: 'displayName' })) || me.displayName;
  const release = useLeaveGuard(isDirty || uploading);
  const edit = useAction('editProfile');

  // An untouched avatar is not sent: another device may have replaced it, and its file would be gone.
  const save = handleSubmit((values) =>
    edit.mutate(dirtyFields.avatarUrl ? values : { displayName: values.displayName }, {
      onSuccess() {
        showToast({ tone: 'success', title: 'Profile saved' });
        release();
        navigation.goBack();
      },
    }),
  );

  return (
    <Screen
      header={<BackHeader title="Edit profile" />}
      footer={
        <>
          <PostingNotice offlineBody="You can save when you're connected again." />
          {online && <Failure error={edit.error} />}
          <Button
            title="Save"
            disabled={!online || !isDirty || uploading}
            busy={edit.isPending}
            onPress={save}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="displayName"
        label="Display name"
        autoCapitalize="words"
        most={DISPLAY_NAME_MAX}
        hint="Every member can see it. It needn't be your real one."
      />
      <AvatarPicker
        userId={me.id}
        displayName={displayName}
        value={avatarUrl}
        onChange={setAvatarUrl}
        onBusyChange={setUploading}
      />
      <Field label="Preview">
        <ProfileHeader preview person={{ ...me, displayName, avatarUrl }} />
      </Field>
      <ListGroup>
        <ListRow
          icon="shirt"
          title="Wardrobe"
          detail="Frame, banner and name style"
          onPress={() => navigation.navigate('Wardrobe')}
        />
      </ListGroup>
    </Screen>
  );
}
