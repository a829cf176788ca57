import type { Page } from '@ttpm/domain/fields';
import { changedFigures, editFigures, totalsOf } from '@ttpm/domain/payroll/pay';
import type { PayrollRun, Payslip, PayslipFigures } from '@ttpm/domain/payroll/schemas';
import { compareText } from '@ttpm/domain/text';
import { useTranslation } from 'react-i18next';
import { editsTo, type Collection } from '@/hooks/data/collection';
import { useEdits, usePendingEdits } from '@/hooks/data/useEdits';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useRecent, useRecords } from '@/hooks/data/useRecords';
import { useServer, type Loaded } from '@/hooks/data/useServer';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { layEdits, withRecent } from '@/services/cache/overlay';
import { useQueue } from '@/stores/queue';

const payslips: Collection<Payslip, Pick<Payslip, 'employeeId' | 'status'>> = {
  path: '/payslips',
  scope: 'orgId',
  areas: ['payroll'],
  follows: ['payroll'],
  matches: (slip, { employeeId, status }) =>
    slip.employeeId === employeeId && slip.status === status,
  compare: (a, b) => compareText(b.month + b.id, a.month + a.id),
  compares: ['base', 'allowances', 'deductions', 'unpaidDays'],
};

export const useOwnPayslips = () =>
  useRecords(payslips, { employeeId: useWorkspace().employeeId ?? '', status: 'processed' });

type RunSummary = Pick<PayrollRun, 'id' | 'month' | 'status'>;

function useRuns() {
  const { id: orgId } = useWorkspace();
  return useServer<Page<RunSummary>>({
    workspaceId: orgId,
    path: '/payroll',
    params: { orgId, limit: 200 },
    follows: ['payroll'],
  });
}

/** A month's run with unsent edits laid over its lines; null if it was never calculated. */
export function usePayrollRun(month: string): Loaded<PayrollRun | null> {
  const { id: workspaceId } = useWorkspace();
  const runs = useRuns();
  const id = runs.data?.items.find((run) => run.month === month)?.id;
  const run = useServer<PayrollRun>({
    workspaceId,
    path: `/payroll/${id}`,
    follows: ['payroll', 'people'],
    enabled: id !== undefined,
  });
  const recent = useRecent(workspaceId, payslips.path);
  const edits = usePendingEdits(payslips.path);
  if (!id) return { ...runs, data: runs.data && null };
  if (run.data?.status !== 'draft') return run;

  const byId = withRecent(run.data.payslips, Infinity, recent);
  layEdits(byId, edits);
  const lines = run.data.payslips.map((line) => byId.get(line.id) ?? line);
  return { ...run, data: { ...run.data, payslips: lines, totals: totalsOf(lines) } };
}

export function useSavePayslip() {
  const { t } = useTranslation('payroll');
  const { submit } = useEdits();
  return (line: Payslip, typed: PayslipFigures) => {
    const { net, ...figures } = editFigures(line, typed);
    const label = t('editLine', { name: line.employeeName });
    return submit(editsTo(payslips).update(label, line, changedFigures(line, figures), { net }));
  };
}

/** Calculate and Process would otherwise pass over a salary or a line that is still on its way. */
export function useHasUnsentPay(): boolean {
  const { id } = useWorkspace();
  return useQueue(({ commands }) =>
    commands.some(({ workspaceId, areas }) => workspaceId === id && areas.includes('payroll')),
  );
}

export function useCalculate() {
  const { id: orgId } = useWorkspace();
  return useOnlineAction((month: string) => ({
    method: 'POST',
    path: '/payroll/calculate',
    body: { orgId, month },
  }));
}

export const useProcess = ({ id, version }: PayrollRun) =>
  useOnlineAction(() => ({ method: 'POST', path: `/payroll/${id}/process`, body: { version } }));

export function usePayrollFigure() {
  const { t } = useTranslation('payroll');
  const format = useFormat();
  const latest = useRuns().data?.items[0];
  return latest
    ? { figure: format.month(latest.month, 'short'), caption: t(`status.${latest.status}`) }
    : {};
}
