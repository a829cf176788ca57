import { dayMs } from '@ttpm/domain/calendar';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card, Line } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { SectionLabel } from '@/components/ui/Text';
import { usePeople } from '@/hooks/people/usePeople';
import { useShifts } from '@/hooks/schedule/useSchedule';
import { useOrganization } from '@/hooks/settings/useOrganization';
import { totalOf, useWorkload } from '@/hooks/tasks/useWorkload';
import { usePages, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { usePreferences } from '@/stores/preferences';

const steps = [
  { name: 'people', icon: 'user-plus', page: 'directory' },
  { name: 'shifts', icon: 'calendar', page: 'team-attendance/shifts' },
  { name: 'task', icon: 'check-square', page: 'team-tasks' },
] as const;

/** An organization older than this has found its own way, even with no shifts or tasks. */
const newForMs = 30 * dayMs;

type Done = Record<(typeof steps)[number]['name'], boolean>;

function StepsCard({ done }: { done: Done }) {
  const { t } = useTranslation();
  const { id } = useWorkspace();
  const pages = usePages();
  const createdAt = useOrganization().data?.createdAt;
  if (!createdAt || Date.now() - Date.parse(createdAt) > newForMs) return null;
  const hide = () =>
    usePreferences.setState(({ firstStepsHiddenIn = [] }) => ({
      firstStepsHiddenIn: [...firstStepsHiddenIn, id],
    }));
  return (
    <Card edge="link">
      <Row spread wrap>
        <SectionLabel>{t('home.firstSteps.title')}</SectionLabel>
        <Button kind="plain" label={t('home.firstSteps.hide')} onPress={hide} />
      </Row>
      {steps.map(({ name, icon, page }) => (
        <Line
          key={name}
          start={done[name] ? <Icon name="check-circle" tone="good" /> : <Icon name={icon} />}
          title={t(`home.firstSteps.${name}`)}
          caption={t(done[name] ? 'home.firstSteps.done' : `home.firstSteps.${name}Hint`)}
          onPress={() => pages.open(page)}
        />
      ))}
    </Card>
  );
}

/** Walks a new organization's owner through its first steps, until they are taken or hidden. */
export function FirstSteps() {
  const { id } = useWorkspace();
  const isHidden = usePreferences(({ firstStepsHiddenIn }) => firstStepsHiddenIn?.includes(id));
  const [people, shifts, loads] = [usePeople().data, useShifts().data, useWorkload().data];
  if (isHidden || !people || !shifts || !loads) return null;
  const done: Done = {
    people: people.length > 1,
    shifts: shifts.length > 0,
    task: totalOf(loads, 'open') + totalOf(loads, 'doneInLastWeek') > 0,
  };
  return Object.values(done).every(Boolean) ? null : <StepsCard done={done} />;
}
