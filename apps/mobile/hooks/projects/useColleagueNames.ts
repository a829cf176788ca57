import { useMemo } from 'react';
import { usePeople } from '@/hooks/people/usePeople';

/** The names of current colleagues by Employee id. Call it once for a screen, not in each row. */
export function useColleagueNames(): Map<string, string> {
  const people = usePeople().data;
  return useMemo(() => {
    const current = (people ?? []).filter(({ status }) => status !== 'removed');
    return new Map(current.map(({ id, name }) => [id, name]));
  }, [people]);
}
