import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import type { CaseDetail } from '@/domain/moderation/console';
import { term as termField } from '@/domain/moderation/contract';
import { reasonsOf } from '@/domain/moderation/report-case';
import { MOST_SUSPENSION_DAYS, type Verdict } from '@/domain/moderation/verdicts';
import { isRefusal } from '@/domain/refusal';
import { useAction } from '@/hooks/data/use-action';
import { showFailure, showToast } from '@/hooks/feedback/toast';
import { CONSOLE_KEYS } from '@/hooks/moderation/use-console';
import { Segmented } from '../ui/choices';
import { ListGroup, ListRow } from '../ui/list';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { TextField } from '../ui/text-field';
import { ExplanationForm } from './explanation-form';
import { MemberLine } from './member-line';
import { ACTION_ICONS, suggestedReasons, verdictWording } from './wording';

interface Props {
  detail: CaseDetail;
  /** Null lets the moderator choose. */
  verdict: Verdict | null;
  onDecided(verdict: Verdict): void;
  onClose(): void;
}

const AGAINST_THE_AUTHOR: Verdict[] = ['warn', 'suspend', 'closeAccount'];
const LENGTHS = { days: 'For a time', permanent: 'Permanently' };

function VerdictForm({ detail, verdict, onDecided, onClose }: Props & { verdict: Verdict }): ReactNode {
  const { targetType, targetId, revision, author } = detail;
  const wording = verdictWording(verdict, targetType);
  const queries = useQueryClient();
  const [length, setLength] = useState<keyof typeof LENGTHS>('days');
  const [days, setDays] = useState('7');
  const term = verdict === 'suspend' ? termField.safeParse(length === 'days' ? Number(days) : length) : null;
  const decide = useAction('decideCase', {
    outdates: CONSOLE_KEYS,
    onSuccess() {
      // The map, a spot, a gallery or the feed may still hold what was decided on.
      void queries.invalidateQueries({ refetchType: 'none' });
      showToast({ tone: 'success', title: wording.done });
      onDecided(verdict);
    },
    onError(error) {
      if (!isRefusal(error, 'case-changed')) return;
      showFailure(error);
      onClose();
    },
  });

  return (
    <>
      {author && AGAINST_THE_AUTHOR.includes(verdict) ? (
        <MemberLine person={author} detail={wording.detail} />
      ) : (
        <Text color="muted">{wording.detail}</Text>
      )}
      {term && (
        <Segmented<keyof typeof LENGTHS>
          label="Length"
          options={LENGTHS}
          value={length}
          onChange={setLength}
        />
      )}
      {term && length === 'days' && (
        <TextField
          label="Days"
          aside={`1–${MOST_SUSPENSION_DAYS}`}
          inputMode="numeric"
          value={days}
          onChangeText={setDays}
          error={term.error?.issues[0]?.message}
        />
      )}
      <ExplanationForm
        draftKey={`${verdict}/${detail.id}`}
        suggestions={suggestedReasons(verdict, reasonsOf(detail))}
        internal={verdict === 'dismiss'}
        submitTitle={wording.title}
        destructive={wording.destructive}
        disabled={term?.success === false}
        onSubmit={(input) =>
          decide.mutateAsync({ ...input, targetType, targetId, revision, verdict, term: term?.data })
        }
      />
    </>
  );
}

export function VerdictSheet({ verdict: preset, onClose, onDecided, ...props }: Props): ReactNode {
  const [verdict, setVerdict] = useState(preset);
  // The decision is about the case as it was seen, even if it is read again behind the sheet.
  const [detail] = useState(props.detail);
  const { targetType, verdicts } = detail;
  return (
    <Sheet title={verdict ? verdictWording(verdict, targetType).title : 'Take action'} onClose={onClose}>
      {verdict ? (
        <VerdictForm detail={detail} verdict={verdict} onDecided={onDecided} onClose={onClose} />
      ) : (
        <ListGroup>
          {verdicts
            .filter((each) => each !== 'dismiss')
            .map((each) => (
              <ListRow
                key={each}
                {...verdictWording(each, targetType)}
                icon={ACTION_ICONS[each]}
                onPress={() => setVerdict(each)}
              />
            ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
