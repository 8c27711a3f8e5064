import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { HandleField } from '@/components/moderation/handle-field';
import { ReportFields, SendReport } from '@/components/moderation/report-fields';
import { ReportThanks } from '@/components/moderation/report-thanks';
import { BackHeader, Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { memberReportForm } from '@/domain/moderation/contract';
import { useAction } from '@/hooks/data/use-action';
import { useRequestId } from '@/hooks/data/use-request-id';
import { resolverFor } from '@/hooks/form-resolver';
import { useLeaveGuard } from '@/hooks/use-leave-guard';

export function ReportMemberScreen({ navigation }: ScreenProps<'ReportMember'>): ReactNode {
  const form = useForm({
    resolver: resolverFor(memberReportForm),
    defaultValues: { handle: '', reason: undefined, comment: '' },
    mode: 'onTouched',
  });
  const requestId = useRequestId();
  const report = useAction('reportMember');
  useLeaveGuard(form.formState.isDirty && !report.isSuccess);
  const send = form.handleSubmit((values) => report.mutate({ ...values, requestId }));

  return (
    <Screen
      header={<BackHeader title="Report a member" />}
      footer={!report.isSuccess && <SendReport error={report.error} busy={report.isPending} onPress={send} />}
    >
      {report.isSuccess ? (
        <ReportThanks authorId={report.data.userId} onDone={navigation.goBack} />
      ) : (
        <FormProvider {...form}>
          <HandleField hint="This works even if one of you has blocked the other." />
          <ReportFields />
        </FormProvider>
      )}
    </Screen>
  );
}
