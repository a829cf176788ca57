import { payslipEffects } from '@ttpm/domain/payroll/edits';
import { totalsOf } from '@ttpm/domain/payroll/pay';
import type {
  OpenDifference,
  PayrollRun,
  Payslip,
  PayslipEdit,
} from '@ttpm/domain/payroll/schemas';
import { compareText } from '@ttpm/domain/text';
import { useTranslation } from 'react-i18next';
import type { Collection } from '@/hooks/data/collection';
import { useEdits, useWithUnsent } from '@/hooks/data/useEdits';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useRecent } from '@/hooks/data/useRecent';
import { useRecords } from '@/hooks/data/useRecords';
import { useServer, type Loaded } from '@/hooks/data/useServer';
import { useCsvExport } from '@/hooks/files/useCsvExport';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { withRecent } from '@/services/cache/overlay';
import { kindOf } from '@/services/queue/command';
import { useQueue } from '@/stores/queue';

const payslips: Collection<'GET /payslips'> = {
  records: 'GET /payslips',
  scope: 'orgId',
  follows: ['payroll'],
  matches: (slip, { employeeId, status }) =>
    slip.employeeId === employeeId && slip.status === status,
  order: (a, b) => compareText(b.month + b.id, a.month + a.id),
};

export const useOwnPayslips = () =>
  useRecords(payslips, { employeeId: useWorkspace().employeeId ?? '', status: 'processed' });

const useRuns = () =>
  useServer('GET /payroll', { orgId: useWorkspace().id, limit: 200 }, { follows: ['payroll'] });

const useFetchedRun = (id: string | undefined) =>
  useServer(
    'GET /payroll/:id',
    { id: id ?? '' },
    { follows: ['payroll', 'people'], enabled: id !== undefined },
  );

/** A month's run with unsent edits laid over its lines; null if it was never calculated. */
export function usePayrollRun(month: string): Loaded<PayrollRun | null> {
  const { id: workspaceId } = useWorkspace();
  const runs = useRuns();
  const id = runs.data?.items.find((run) => run.month === month)?.id;
  const run = useFetchedRun(id);
  const recent = useRecent(workspaceId, payslips.records);
  const withUnsent = useWithUnsent(payslipEffects);
  if (!id) return { ...runs, data: runs.data && null };
  if (run.data?.status !== 'draft') return run;

  const byId = withUnsent(withRecent(run.data.payslips, run.fetchedAt, recent));
  const lines = run.data.payslips.map((line) => byId.get(line.id) ?? line);
  return { ...run, data: { ...run.data, payslips: lines, totals: totalsOf(lines) } };
}

type Tick = Pick<PayslipEdit, 'absence' | 'difference' | 'withOvertime'>;

export function useLineEdits(line: Payslip) {
  const { t } = useTranslation('payroll');
  const { submit, queue } = useEdits();
  const { id, currency } = line;
  const label = t('editLine', { name: line.employeeName });
  return {
    save: (figures: Omit<PayslipEdit, keyof Tick | 'version'>) =>
      submit({
        kind: 'changePayslip',
        input: { ...figures, id },
        seen: line,
        shown: { currency },
        label,
      }),
    tick: (tick: Tick) => queue({ kind: 'tickPayslip', input: { ...tick, id }, label }),
  };
}

/** Calculate and Process would otherwise pass over a salary or a line that is still on its way. */
export function useHasUnsentPay(): boolean {
  const { id } = useWorkspace();
  return useQueue(({ commands }) =>
    commands.some(
      (command) => command.workspaceId === id && kindOf(command).areas.includes('payroll'),
    ),
  );
}

/** An edit of a line raises its run's version, which is only known once the run is fetched again. */
export function useIsRunBehind(runId: string | undefined): boolean {
  const { fetchedAt } = useFetchedRun(runId);
  const recent = useRecent(useWorkspace().id, payslips.records);
  return recent.some(({ record, at }) => record && record.runId === runId && at > fetchedAt);
}

export function useCalculate() {
  const { id: orgId } = useWorkspace();
  return useOnlineAction((call, month: string) =>
    call('POST /payroll/calculate', { orgId, month }),
  );
}

export const useAddAllOvertime = ({ id, version }: PayrollRun) =>
  useOnlineAction((call) => call('POST /payroll/:id/overtime', { id, version }));

export const useDiscard = ({ id }: PayrollRun) =>
  useOnlineAction((call) => call('DELETE /payroll/:id', { id }));

export const useSendToBooks = ({ id }: PayrollRun) =>
  useOnlineAction((call) => call('POST /payroll/:id/send-to-books', { id }));

export const useExport = (id = '') =>
  useCsvExport((call, language) => call('GET /payroll/:id/export', { id, language }));

const differences: Collection<'GET /pay-differences'> = {
  records: 'GET /pay-differences',
  scope: 'orgId',
  follows: ['payroll'],
  order: (a, b) => compareText(a.month + a.id, b.month + b.id),
};

/** What no run has carried yet, for one month or one person. */
export const useDifferences = (
  filter: { month: string } | { employeeId: string },
  enabled = true,
) => useRecords(differences, filter, { pageSize: 200, enabled });

export const useWaive = ({ id, amount }: OpenDifference) =>
  useOnlineAction((call) => call('POST /pay-differences/:id/waive', { id, amount }));

export function useOvertimeRate() {
  const { id: orgId } = useWorkspace();
  const { data } = useServer('GET /pay-settings', { orgId }, { follows: ['payroll'] });
  const save = useOnlineAction((call, overtimeRate: string) =>
    call('PUT /pay-settings', { orgId, overtimeRate }),
  );
  return { rate: data?.overtimeRate, save: save.run };
}

export const useProcess = ({ id, version }: PayrollRun) =>
  useOnlineAction((call) => call('POST /payroll/:id/process', { id, version }));

export function usePayrollFigure() {
  const { t } = useTranslation('payroll');
  const format = useFormat();
  const latest = useRuns().data?.items[0];
  return latest
    ? { figure: format.month(latest.month, 'short'), caption: t(`status.${latest.status}`) }
    : {};
}
