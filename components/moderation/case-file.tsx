import type { ReactNode } from 'react';
import type { CaseDetail, MemberRecord, ReportLine } from '@/domain/moderation/console';
import { REASON_NAMES, STATUS_NAMES } from '@/domain/moderation/report';
import { counted } from '@/domain/text';
import { useNow } from '@/hooks/use-now';
import { formatAgo, formatDate } from '@/services/locale';
import { Card, Column, Row, Section } from '../ui/layout';
import { ListGroup } from '../ui/list';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { CasePreview } from './case-preview';
import { LogRow } from './log-row';
import { MemberLine } from './member-line';
import { standingText } from './wording';

function AuthorCard({ author, warnings }: { author: MemberRecord; warnings: number }): ReactNode {
  const marks = [standingText(author), warnings > 0 && counted(warnings, 'warning')].filter(Boolean);
  return (
    <Card>
      <MemberLine
        person={author}
        detail={`Joined ${formatDate(author.createdAt)}${warnings > 0 ? '' : ' · No warnings'}`}
      />
      {marks.length > 0 && <Notice tone="warning" title={marks.join(' · ')} />}
    </Card>
  );
}

function ReportCard({ report, textNow }: { report: ReportLine; textNow?: string | null }): ReactNode {
  const { reason, status, comment, evidence, reporter, createdAt } = report;
  const age = formatAgo(createdAt, useNow());
  return (
    <Card>
      <Row>
        <Column grow>
          <Text variant="strong">{REASON_NAMES[reason]}</Text>
        </Column>
        <Text variant="small" color="muted">
          {status === 'open' ? age : `${STATUS_NAMES[status]} · ${age}`}
        </Text>
      </Row>
      {comment ? <Text selectable>{comment}</Text> : null}
      {evidence && evidence !== textNow ? (
        <Notice icon="time" title="When it was reported, it said" body={evidence} />
      ) : null}
      {reporter ? (
        <MemberLine
          person={reporter}
          detail={`${reporter.dismissed} of ${counted(reporter.filed, 'report')} dismissed`}
        />
      ) : (
        <Text variant="small" color="muted">
          From a deleted user
        </Text>
      )}
    </Card>
  );
}

/** All that a moderator needs to decide a case. */
export function CaseFile({ detail }: { detail: CaseDetail }): ReactNode {
  const { author, warnings, preview, reports, history } = detail;
  return (
    <>
      <Column>
        <CasePreview summary={detail} />
        {author && <AuthorCard author={author} warnings={warnings} />}
      </Column>
      <Section title="Reports">
        {reports.map((report) => (
          <ReportCard key={report.id} report={report} textNow={preview?.text} />
        ))}
      </Section>
      {history.length > 0 && (
        <Section title={author ? 'Their record' : 'Decisions'}>
          <ListGroup>
            {history.map((line) => (
              <LogRow key={line.id} line={line} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
