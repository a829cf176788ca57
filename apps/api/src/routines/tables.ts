import type { MorningMail, Routine } from '@ttpm/domain/routines/schemas';

type Lists = 'steps' | 'weekdays' | 'peopleIds';
type Flags = 'dueNextDay' | 'onHolidays' | 'needsPhoto';

export interface RoutineTables {
  /** The lists are JSON arrays. */
  routines: Omit<Routine, Lists | Flags> &
    Record<Lists, string> &
    Record<Flags, number> & {
      /** The last date whose tasks were made, or that needed none. */
      madeThrough: string;
    };
  /** A row outlives its task, so that a deleted task is not made again and a miss stays on record. */
  routineTasks: {
    id: string;
    routineId: string;
    date: string;
    /** Whom the routine gave it to, whoever has it now. */
    holderId: string | null;
    taskId: string | null;
    /** It was archived as missed, which happens only once, so that a manager can restore it. */
    wasMissed: number;
  };
  /** `sentThrough` is the last date whose mail was sent, or was not wanted. */
  morningMails: Pick<MorningMail, 'language'> & {
    orgId: string;
    userId: string;
    isOn: number;
    sentThrough: string;
  };
}
