import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { ReportForm } from '@/domain/moderation/contract';
import { COMMENT_MAX, REASON_NAMES } from '@/domain/moderation/report';
import { useCanPost } from '@/hooks/accounts/use-account';
import { PostingNotice } from '../accounts/posting-notice';
import { Button } from '../ui/button';
import { Field } from '../ui/field';
import { Failure } from '../ui/notice';
import { FormField } from '../ui/text-field';
import { RadioList } from './radio-list';

/** The reason and the comment of the form around it. */
export function ReportFields(): ReactNode {
  const { control } = useFormContext<ReportForm>();
  const { field, fieldState } = useController({ control, name: 'reason' });
  return (
    <>
      <Field label="What's wrong?" error={fieldState.error?.message}>
        <RadioList label="Reason" options={REASON_NAMES} value={field.value} onChange={field.onChange} />
      </Field>
      <FormField
        multiline
        control={control}
        name="comment"
        label="Comment"
        aside="Optional"
        most={COMMENT_MAX}
        placeholder="What should a moderator know?"
      />
    </>
  );
}

interface SendProps {
  error: Error | null;
  busy: boolean;
  onPress(): void;
}

export function SendReport({ error, ...button }: SendProps): ReactNode {
  const canPost = useCanPost();
  return (
    <>
      <PostingNotice offlineBody="Send the report when you're connected again." />
      {canPost && <Failure error={error} />}
      <Button title="Send report" disabled={!canPost} {...button} />
    </>
  );
}
