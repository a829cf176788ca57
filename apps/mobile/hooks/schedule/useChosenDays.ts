import { useMemo, useState } from 'react';

export interface DayOf {
  employeeId: string;
  date: string;
}

/** The cells of the rota that are chosen: each person's dates. Other people's keep their identity. */
export function useChosenDays() {
  const [chosen, setChosen] = useState<ReadonlyMap<string, string[]>>(new Map());
  const actions = useMemo(
    () => ({
      clear: () => setChosen(new Map()),
      /** Chooses all of these, or lets go of them if they all were chosen. */
      toggle: (days: DayOf[]) =>
        setChosen((before) => {
          const wereChosen = days.every(({ employeeId, date }) =>
            before.get(employeeId)?.includes(date),
          );
          const after = new Map(before);
          for (const { employeeId, date } of days) {
            const others = (after.get(employeeId) ?? []).filter((each) => each !== date);
            const dates = wereChosen ? others : [...others, date];
            if (dates.length > 0) after.set(employeeId, dates);
            else after.delete(employeeId);
          }
          return after;
        }),
    }),
    [],
  );
  return { chosen, ...actions };
}
