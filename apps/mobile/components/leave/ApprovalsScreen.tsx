import { zodResolver } from '@hookform/resolvers/zod';
import { mayDecide } from '@ttpm/domain/leave/rules';
import { leaveDecision, type LeaveRequest } from '@ttpm/domain/leave/schemas';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Note } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Line } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Choices';
import { Row } from '@/components/ui/Layout';
import { RecordList } from '@/components/ui/RecordList';
import { useIsOnline } from '@/hooks/data/useOnline';
import { useDecideLeave, useTeamLeave, type Verdict } from '@/hooks/leave/useLeave';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { ChangeSheet } from './ChangeSheet';
import { EnterLeaveButton } from './EnterLeaveButton';
import { LeaveCard, useLeaveSpan, type LeaveChange } from './LeaveCard';

const statuses = ['pending', 'approved', 'rejected', 'cancelled'] as const;

interface DecisionDraft {
  request: LeaveRequest;
  verdict: Verdict;
}

function DecisionSheet({ request, verdict, onClose }: DecisionDraft & { onClose: () => void }) {
  const { t } = useTranslation('leave');
  const { run } = useDecideLeave(request, verdict);
  const form = useForm({ resolver: zodResolver(leaveDecision), defaultValues: { note: '' } });
  return (
    <FormSheet
      needsConnection
      title={t(`${verdict}Title`)}
      submitLabel={t(verdict)}
      form={form}
      onSubmit={({ note }) => run(note ?? '')}
      onClose={onClose}
    >
      <Line title={request.employeeName} caption={useLeaveSpan(request)} />
      <TextField
        multiline
        control={form.control}
        name="note"
        label={t('note')}
        hint={t('noteHint')}
      />
    </FormSheet>
  );
}

export function ApprovalsScreen() {
  const { t } = useTranslation(['leave', 'common']);
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState<LeaveRequest['status']>('pending');
  const [deciding, setDeciding] = useState<DecisionDraft>();
  const [change, setChange] = useState<LeaveChange>();

  function actionsFor(request: LeaveRequest) {
    if (request.status !== 'pending') return undefined;
    if (!mayDecide(workspace, request)) return <Note icon="lock" label={t('ownRequest')} />;
    const decide = (verdict: Verdict) => ({
      label: t(verdict),
      disabled: !isOnline,
      onPress: () => setDeciding({ request, verdict }),
    });
    return (
      <Row wrap>
        <Button grow kind="tinted" tone="danger" {...decide('reject')} />
        <Button grow {...decide('approve')} />
      </Row>
    );
  }

  return (
    <>
      <RecordList
        title={t('common:destinations.leave-approvals')}
        action={<EnterLeaveButton />}
        list={useTeamLeave(status)}
        empty={{
          icon: 'inbox',
          message: t(status === 'pending' ? 'nothingWaits' : 'common:nothingFound'),
        }}
        renderItem={(request) => (
          <LeaveCard named request={request} onChange={setChange} actions={actionsFor(request)} />
        )}
      >
        <Chips
          label={t('statusFilter')}
          value={status}
          onChange={setStatus}
          options={statuses.map((value) => ({ value, label: t(`status.${value}`) }))}
        />
        {!isOnline && <Note tone="warning" icon="wifi-off" label={t('decideOnline')} />}
      </RecordList>
      {deciding && <DecisionSheet {...deciding} onClose={() => setDeciding(undefined)} />}
      {change && <ChangeSheet {...change} onClose={() => setChange(undefined)} />}
    </>
  );
}
