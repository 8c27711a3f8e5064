import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { explanationForm } from '@/domain/moderation/contract';
import { EXPLANATION_MAX } from '@/domain/moderation/verdicts';
import { useRequestId } from '@/hooks/data/use-request-id';
import { resolverFor } from '@/hooks/form-resolver';
import { useFormDraft } from '@/hooks/photos/use-form-draft';
import { Button } from '../ui/button';
import { Chip } from '../ui/chip';
import { Row } from '../ui/layout';
import { Failure } from '../ui/notice';
import { FormField } from '../ui/text-field';

interface Props {
  /** Under this key, what was typed outlasts a sheet that is swiped away. */
  draftKey: string;
  suggestions: string[];
  /** Only moderators will read the reason. */
  internal?: boolean;
  submitTitle: string;
  destructive?: boolean;
  disabled?: boolean;
  onSubmit(input: { reason: string; requestId: string }): Promise<unknown>;
}

function withSuggestion(typed: string, suggestion: string): string {
  return typed.includes(suggestion) ? typed : `${typed.trim()} ${suggestion}`.trim();
}

/** Asks a moderator why, and ends in the button that acts. */
export function ExplanationForm(props: Props): ReactNode {
  const { draftKey, suggestions, internal, submitTitle, destructive, disabled, onSubmit } = props;
  const form = useForm({
    resolver: resolverFor(explanationForm),
    defaultValues: { reason: '' },
    mode: 'onChange',
  });
  const { clear } = useFormDraft(draftKey, form);
  const requestId = useRequestId();
  const submit = useMutation({
    mutationFn: (reason: string) => onSubmit({ reason, requestId }),
    onSuccess: () => clear(),
  });
  return (
    <>
      <FormField
        multiline
        control={form.control}
        name="reason"
        label="Reason"
        most={EXPLANATION_MAX}
        placeholder="Write one, or choose below"
        hint={
          internal
            ? 'For the log. Only moderators read it.'
            : "The member reads this. Don't say who reported."
        }
      />
      <Row wrap style={styles.suggestions}>
        {suggestions.map((reason) => (
          <Chip
            key={reason}
            role="button"
            title={reason}
            onPress={() =>
              form.setValue('reason', withSuggestion(form.getValues('reason'), reason), {
                shouldValidate: true,
              })
            }
          />
        ))}
      </Row>
      <Failure error={submit.error} />
      <Button
        title={submitTitle}
        kind={destructive ? 'destructive' : 'primary'}
        disabled={disabled}
        busy={submit.isPending}
        onPress={form.handleSubmit(({ reason }) => submit.mutate(reason))}
      />
    </>
  );
}

const styles = StyleSheet.create({ suggestions: { rowGap: 0 } });
