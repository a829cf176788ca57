import type { DirectoryEntry } from '@ttpm/domain/people/schemas';
import { useState } from 'react';
import { useOnlineAction } from '@/hooks/data/useOnline';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { problemOf } from '@/services/api/ApiError';
import { currentLanguage } from '@/services/language/i18n';
import { useDirectory } from './useEmployees';

/** Those on the staff list who have an address, and neither an account nor an invite. */
export const useUninvited = () =>
  useDirectory('').data?.filter(
    ({ status, hasAccount, email }) => status === 'active' && !hasAccount && email,
  ) ?? [];

interface Progress {
  total: number;
  sent: number;
  failures: { person: DirectoryEntry; error: unknown }[];
}

/** Sends one invite after another, so that a slow mail server never makes a request time out. */
export function useInviteEveryone() {
  const { id: orgId } = useWorkspace();
  const [progress, setProgress] = useState<Progress>();
  const action = useOnlineAction(async (call, people: DirectoryEntry[]) => {
    const tally: Progress = { total: people.length, sent: 0, failures: [] };
    setProgress({ ...tally });
    for (const person of people) {
      const { id: employeeId, name, email } = person;
      const invite = { orgId, employeeId, name, email, language: currentLanguage() };
      try {
        await call('POST /invites', { ...invite, role: 'employee' });
        tally.sent += 1;
      } catch (error) {
        tally.failures = [...tally.failures, { person, error }];
        // A rule's refusal is about one person. An outage or the day's limit would meet the rest too.
        if (problemOf(error).status !== 422) break;
      } finally {
        setProgress({ ...tally });
      }
    }
  });
  return { ...action, progress };
}
