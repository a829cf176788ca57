import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/ui/Choices';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { usePages } from '@/hooks/workspaces/useWorkspace';

const teamPages = ['team-tasks', 'projects', 'routines', 'workload'] as const;

/** Switches between Team Tasks, Projects, Routines and Workload. */
export function TeamPageSwitch({ current }: { current: (typeof teamPages)[number] }) {
  const { t } = useTranslation(['tasks', 'common']);
  const pages = usePages();
  // The open drawer already lists these pages, and a table needs the height.
  if (useIsWide()) return null;
  return (
    <Segments
      label={t('view')}
      value={current}
      onChange={(page) => page !== current && pages.replace(page)}
      options={teamPages.map((value) => ({
        value,
        label: t(value === 'team-tasks' ? 'tasksTab' : `common:destinations.${value}`),
      }))}
    />
  );
}
