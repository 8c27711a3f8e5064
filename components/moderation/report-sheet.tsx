import { type ReactNode, useEffect } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { type ReportForm, reportForm } from '@/domain/moderation/contract';
import { TARGET_NAMES } from '@/domain/moderation/report';
import { caseId } from '@/domain/moderation/report-case';
import { useAction } from '@/hooks/data/use-action';
import { resolverFor } from '@/hooks/form-resolver';
import { closeReport, type Reportable, useReportSheet } from '@/hooks/moderation/report-sheet';
import { useFormDraft } from '@/hooks/photos/use-form-draft';
import { PHOTO_READS } from '@/hooks/photos/use-photo-actions';
import { Sheet } from '../ui/sheet';
import { ReportFields, SendReport } from './report-fields';
import { ReportThanks } from './report-thanks';

function ReportSheet({ authorId, ...target }: Reportable): ReactNode {
  const form = useForm<ReportForm>({
    resolver: resolverFor(reportForm),
    defaultValues: { comment: '' },
    mode: 'onChange',
  });
  // A sheet is easily swiped away, so what was typed waits for the next time.
  const { requestId, clear } = useFormDraft(`report/${caseId(target)}`, form);
  const report = useAction('report', { outdates: PHOTO_READS, onSuccess: () => clear() });
  const send = form.handleSubmit((values) => report.mutate({ ...values, ...target, requestId }));

  return (
    <Sheet
      title={`Report ${TARGET_NAMES[target.targetType].toLowerCase()}`}
      bare={report.isSuccess}
      onClose={closeReport}
    >
      {report.isSuccess ? (
        <ReportThanks authorId={authorId} onDone={closeReport} />
      ) : (
        <FormProvider {...form}>
          <ReportFields />
          <SendReport error={report.error} busy={report.isPending} onPress={send} />
        </FormProvider>
      )}
    </Sheet>
  );
}

/** Shows the sheet for whatever `openReport` was given. */
export function ReportSheetHost(): ReactNode {
  const { target } = useReportSheet();
  // At sign-out, so that the next member does not find it open.
  useEffect(() => closeReport, []);
  return target && <ReportSheet key={caseId(target)} {...target} />;
}
