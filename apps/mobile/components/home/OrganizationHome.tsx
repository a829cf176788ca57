import { can } from '@ttpm/domain/permissions';
import { useTranslation } from 'react-i18next';
import { HomeClock, HomeClockLine } from '@/components/attendance/HomeClock';
import { WhoIsIn } from '@/components/attendance/WhoIsIn';
import { ProjectRings } from '@/components/projects/ProjectRings';
import { TodaysRoutines } from '@/components/routines/TodaysRoutines';
import { NextShiftCard } from '@/components/schedule/NextShiftCard';
import { LiveMark } from '@/components/sync/LiveMark';
import { NextTasks, TeamTaskSummary, WeekCard } from '@/components/tasks/HomeTasks';
import { AfterFirstDraw } from '@/components/ui/AfterFirstDraw';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { destinations } from '@/constants/destinations';
import { useAccount } from '@/hooks/account/useAccount';
import { useFormat } from '@/hooks/ui/useFormat';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { FirstSteps } from './FirstSteps';
import { InstallHint } from './InstallHint';
import { Tile } from './Tile';
import { WaitingForYou } from './WaitingForYou';

function Tiles() {
  const { role } = useWorkspace();
  return (
    <Row wrap gap="md">
      {destinations
        .filter(({ tile, needs }) => tile && can(role, needs))
        .map((destination) => (
          <Tile key={destination.page} destination={destination} />
        ))}
    </Row>
  );
}

/** Answers, without scrolling: who is in, what waits for me, and which project is in trouble. */
function ManagerHome() {
  return (
    <>
      {useCan('editSettings') && <FirstSteps />}
      <HomeClockLine />
      <WhoIsIn />
      <WaitingForYou />
      <ProjectRings />
      <InstallHint />
      <TodaysRoutines />
      <TeamTaskSummary />
      <Tiles />
      <AfterFirstDraw>
        <NextTasks />
        <NextShiftCard />
        <WeekCard />
      </AfterFirstDraw>
    </>
  );
}

/** The day's next action comes first, then the tasks. */
function WorkerHome() {
  return (
    <>
      <HomeClock />
      <InstallHint />
      <NextTasks />
      <NextShiftCard />
      <Tiles />
      <AfterFirstDraw>
        <WeekCard />
      </AfterFirstDraw>
    </>
  );
}

export function OrganizationHome() {
  const { t } = useTranslation();
  const format = useFormat();
  const [name] = useAccount().name.split(' ');
  return (
    <Screen
      title={name ? t('home.greeting', { name }) : t('home.title')}
      subtitle={format.day(format.today())}
      action={<LiveMark />}
    >
      {useCan('manageAttendance') ? <ManagerHome /> : <WorkerHome />}
    </Screen>
  );
}
