import { isOwedToPerson } from '@ttpm/domain/payroll/pay';
import type { OpenDifference } from '@ttpm/domain/payroll/schemas';
import { mayActOn } from '@ttpm/domain/permissions';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Line } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { useWaive } from '@/hooks/payroll/usePayroll';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { nameDifference, unsigned, useWording, type Wording } from './explain';

function inWords(difference: OpenDifference, wording: Wording): string {
  return wording.t(isOwedToPerson(difference) ? 'why.owed' : 'why.overpaid', {
    what: nameDifference(difference, wording),
    amount: wording.money.show(unsigned(difference.amount), difference.currency),
  });
}

function WaiveSheet({ difference, onClose }: { difference: OpenDifference; onClose: () => void }) {
  const wording = useWording();
  const { t } = wording;
  const waive = useWaive(difference);
  return (
    <ConfirmSheet
      danger
      title={t('differences.waiveTitle')}
      message={t('differences.waiveMessage')}
      confirmLabel={t('differences.waive')}
      disabled={!waive.isOnline}
      onConfirm={() => waive.run()}
      onClose={onClose}
    >
      <Line title={difference.employeeName} caption={inWords(difference, wording)} />
    </ConfirmSheet>
  );
}

/** What processed months should have paid otherwise. `named` says whose each is. */
export function Differences({ items, named }: { items: OpenDifference[]; named?: boolean }) {
  const wording = useWording();
  const workspace = useWorkspace();
  const [waiving, setWaiving] = useState<OpenDifference>();
  return (
    <>
      {items.map((difference) => (
        <Line
          key={difference.id}
          title={named ? difference.employeeName : inWords(difference, wording)}
          caption={named ? inWords(difference, wording) : undefined}
          end={
            mayActOn(workspace, difference.employeeId) && (
              <Button
                kind="plain"
                label={wording.t('differences.waive')}
                onPress={() => setWaiving(difference)}
              />
            )
          }
        />
      ))}
      {waiving && <WaiveSheet difference={waiving} onClose={() => setWaiving(undefined)} />}
    </>
  );
}
