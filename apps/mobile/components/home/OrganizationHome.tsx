import { can } from '@ttpm/domain/permissions';
import { useTranslation } from 'react-i18next';
import { HomeClock, HomeClockLine } from '@/components/attendance/HomeClock';
import { WhoIsIn } from '@/components/attendance/WhoIsIn';
import { TodaysRoutines } from '@/components/routines/TodaysRoutines';
import { NextShiftCard } from '@/components/schedule/NextShiftCard';
import { LiveMark } from '@/components/sync/LiveMark';
import { HomeTasks, TeamTaskSummary } from '@/components/tasks/HomeTasks';
import { AfterFirstDraw } from '@/components/ui/AfterFirstDraw';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { destinations } from '@/constants/destinations';
import { useAccount } from '@/hooks/account/useAccount';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { FirstStep } from './FirstStep';
import { Tile } from './Tile';

export function OrganizationHome() {
  const { t } = useTranslation();
  const format = useFormat();
  const { role } = useWorkspace();
  const [name] = useAccount().name.split(' ');
  return (
    <Screen
      title={name ? t('home.greeting', { name }) : t('home.title')}
      subtitle={format.day(format.today())}
      action={<LiveMark />}
    >
      <FirstStep />
      {can(role, 'manageAttendance') ? (
        <>
          <HomeClockLine />
          <WhoIsIn />
        </>
      ) : (
        <HomeClock />
      )}
      <NextShiftCard />
      <TeamTaskSummary />
      <TodaysRoutines />
      <Row wrap gap="md">
        {destinations
          .filter(({ tile, needs }) => tile && can(role, needs))
          .map((destination) => (
            <Tile key={destination.page} destination={destination} />
          ))}
      </Row>
      <AfterFirstDraw>
        <HomeTasks />
      </AfterFirstDraw>
    </Screen>
  );
}
