import type { LeaveRequest } from '@ttpm/domain/leave/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveBalances } from '@/components/people/LeaveBalances';
import { Button } from '@/components/ui/Button';
import { RecordList } from '@/components/ui/RecordList';
import { useOwnBalances, useOwnLeave } from '@/hooks/leave/useLeave';
import { CancelLeaveSheet, LeaveCard } from './LeaveCard';
import { RequestSheet } from './RequestSheet';

export function LeaveScreen() {
  const { t } = useTranslation(['leave', 'common']);
  const list = useOwnLeave();
  const balances = useOwnBalances();
  const [isRequesting, setRequesting] = useState(false);
  const [cancelling, setCancelling] = useState<LeaveRequest>();
  return (
    <>
      <RecordList
        title={t('common:destinations.leave')}
        subtitle={t('subtitle')}
        action={<Button icon="plus" label={t('request')} onPress={() => setRequesting(true)} />}
        list={list}
        empty={{ icon: 'sun', message: t('empty') }}
        renderItem={(request) => <LeaveCard request={request} onCancel={setCancelling} />}
      >
        {balances && (
          <LeaveBalances
            leaveBalances={{ vacation: balances.vacation.balance, sick: balances.sick.balance }}
          />
        )}
      </RecordList>
      {isRequesting && (
        <RequestSheet others={list.data ?? []} onClose={() => setRequesting(false)} />
      )}
      {cancelling && (
        <CancelLeaveSheet request={cancelling} onClose={() => setCancelling(undefined)} />
      )}
    </>
  );
}
