import { breakRulesOn } from '@ttpm/domain/attendance/plan';
import type { BreakRules } from '@ttpm/domain/attendance/schemas';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { useOwnAttendance } from './useClock';
import { useToday } from './useDays';

export function useBreakRules() {
  const { id: orgId } = useWorkspace();
  const person = useOwnAttendance().data?.person;
  return {
    rules: breakRulesOn(person ?? {}, useToday()),
    save: useOnlineAction((call, rules: BreakRules) =>
      call('PUT /attendance/break-rules', { ...rules, orgId }),
    ).run,
  };
}
