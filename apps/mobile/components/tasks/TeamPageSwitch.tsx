import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/ui/Choices';
import { usePages } from '@/hooks/workspaces/useWorkspace';

const teamPages = ['projects', 'team-tasks', 'workload'] as const;

/** Switches between Team Tasks, Projects and Workload. */
export function TeamPageSwitch({ current }: { current: (typeof teamPages)[number] }) {
  const { t } = useTranslation('tasks');
  const pages = usePages();
  return (
    <Segments
      label={t('view')}
      value={current}
      onChange={(page) => page !== current && pages.replace(page)}
      options={teamPages.map((value) => ({ value, label: t(`pages.${value}`) }))}
    />
  );
}
