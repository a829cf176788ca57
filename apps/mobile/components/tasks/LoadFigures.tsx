import type { Workload } from '@ttpm/domain/tasks/schemas';
import { useTranslation } from 'react-i18next';
import { Figure } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { usePages } from '@/hooks/workspaces/useWorkspace';

const counts = [
  { count: 'open', filter: 'open=true', label: 'open', tone: 'text' },
  {
    count: 'inProgress',
    filter: 'status=in_progress',
    label: 'values.status.in_progress',
    tone: 'link',
  },
  { count: 'overdue', filter: 'overdue=true', label: 'sections.overdue', tone: 'danger' },
] as const;

interface Props {
  load: Pick<Workload, 'open' | 'inProgress' | 'overdue'>;
  /** Whose tasks these are. */
  name: string;
}

/** Open, started and overdue counts, each of which opens its tasks. */
export function LoadFigures({ load, name }: Props) {
  const { t } = useTranslation('tasks');
  const pages = usePages();
  return (
    <Row wrap>
      {counts.map(({ count, filter, label, tone }) => (
        <Figure
          key={count}
          label={t(label)}
          name={`${name}, ${t(label)}: ${load[count]}`}
          value={load[count]}
          tone={load[count] > 0 ? tone : 'secondary'}
          onPress={() => pages.open(`team-tasks?${filter}`)}
        />
      ))}
    </Row>
  );
}
