import { timesAsked } from '@ttpm/domain/attendance/requests';
import type { CorrectionRequest, CurrentTimes } from '@ttpm/domain/attendance/schemas';
import { mayActOn } from '@ttpm/domain/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncMark } from '@/components/sync/SyncMark';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card, Fact, Line } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { tones } from '@/constants/attendance';
import { useRequestEdits, type Verdict } from '@/hooks/attendance/useRequests';
import { useTimeWords } from '@/hooks/attendance/useTimeWords';
import { useIsOnline } from '@/hooks/data/useOnline';
import { useFormat } from '@/hooks/ui/useFormat';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { BeforeAfter, TimesFact } from './BeforeAfter';
import { DecisionSheet } from './DecisionSheet';
import { TapLine } from './DayHistory';

interface Props {
  request: CorrectionRequest;
  /** The day's times as they stand, to show what approving would change. */
  current?: CurrentTimes | null;
  /** Shows the person's name, for a list of several people's requests. */
  named?: boolean;
}

function RequestedChange({ request, current }: Props) {
  const { t } = useTranslation('attendance');
  const { breakLine } = useTimeWords();
  const { date, status, voidsDay, reopensDay, checkIn, checkOut, breaks } = request;
  const label = t('request.asked');
  if (current !== undefined && status === 'pending') {
    return <BeforeAfter date={date} before={current} after={timesAsked(request, current)} />;
  }
  if (voidsDay) return <Fact label={label} value={t('correct.clear')} />;
  if (checkIn ?? checkOut) {
    return (
      <TimesFact label={label} date={date} times={{ checkIn, checkOut, breaks: breaks ?? [] }} />
    );
  }
  if (reopensDay) return <Fact label={label} value={t('request.noCheckOut')} />;
  return (
    breaks && (
      <Fact label={label} value={breaks.map(breakLine).join(' · ') || t('request.noBreaks')} />
    )
  );
}

function Actions({ request, current }: Props) {
  const { t } = useTranslation('attendance');
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const { withdraw } = useRequestEdits();
  const mayDecide = useCan('manageAttendance') && mayActOn(workspace, request.employeeId);
  const [deciding, setDeciding] = useState<{ verdict: Verdict; request: CorrectionRequest }>();
  return (
    <Row wrap>
      {request.employeeId === workspace.employeeId && (
        <Button
          grow
          kind="outlined"
          label={t('request.withdraw')}
          onPress={() => withdraw(request)}
        />
      )}
      {mayDecide &&
        (['reject', 'approve'] as const).map((verdict) => (
          <Button
            key={verdict}
            grow
            kind="tinted"
            tone={verdict === 'approve' ? 'good' : 'danger'}
            label={t(`request.${verdict}`)}
            disabled={!isOnline}
            onPress={() => setDeciding({ verdict, request })}
          />
        ))}
      {deciding && (
        <DecisionSheet {...deciding} onClose={() => setDeciding(undefined)}>
          <RequestedChange request={deciding.request} current={current} />
        </DecisionSheet>
      )}
    </Row>
  );
}

export function RequestCard(props: Props) {
  const { t } = useTranslation('attendance');
  const format = useFormat();
  const { id, date, employeeName, status, reason, taps, reviewerName, reviewNote } = props.request;
  return (
    <Card edge={tones[status]}>
      <Line
        title={props.named ? employeeName : format.day(date)}
        caption={props.named ? format.day(date) : undefined}
        start={props.named && <Avatar name={employeeName} employeeId={props.request.employeeId} />}
        end={<Badge tone={tones[status]} label={t(`request.status.${status}`)} />}
      />
      <RequestedChange {...props} />
      {reason ? <Text>{reason}</Text> : null}
      {taps.map((tap, index) => (
        <TapLine key={index} tap={tap} />
      ))}
      {reviewerName ? (
        <Text tone="secondary">{reviewNote ? `${reviewerName}: ${reviewNote}` : reviewerName}</Text>
      ) : null}
      <SyncMark recordId={id} />
      {status === 'pending' && <Actions {...props} />}
    </Card>
  );
}
