import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveBalances } from '@/components/people/LeaveBalances';
import { Button } from '@/components/ui/Button';
import { RecordList } from '@/components/ui/RecordList';
import { useBalances, useOwnLeave } from '@/hooks/leave/useLeave';
import { ChangeSheet } from './ChangeSheet';
import { EnterLeaveButton } from './EnterLeaveButton';
import { LeaveCard, type LeaveChange } from './LeaveCard';
import { RequestSheet } from './RequestSheet';

export function LeaveScreen() {
  const { t } = useTranslation(['leave', 'common']);
  const list = useOwnLeave();
  const balances = useBalances();
  const [isRequesting, setRequesting] = useState(false);
  const [change, setChange] = useState<LeaveChange>();
  return (
    <>
      <RecordList
        title={t('common:destinations.leave')}
        subtitle={t('subtitle')}
        action={<Button icon="plus" label={t('request')} onPress={() => setRequesting(true)} />}
        list={list}
        empty={{ icon: 'sun', message: t('empty') }}
        renderItem={(request) => <LeaveCard request={request} onChange={setChange} />}
      >
        {balances && (
          <LeaveBalances
            leaveBalances={{ vacation: balances.vacation.balance, sick: balances.sick.balance }}
          />
        )}
        <EnterLeaveButton />
      </RecordList>
      {isRequesting && (
        <RequestSheet others={list.data ?? []} onClose={() => setRequesting(false)} />
      )}
      {change && <ChangeSheet {...change} onClose={() => setChange(undefined)} />}
    </>
  );
}
