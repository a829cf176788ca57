import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Card, Line } from '@/components/ui/Card';
import { SectionLabel, Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useAttentionCount } from '@/hooks/attendance/useAttention';
import { useTeamLeave } from '@/hooks/leave/useLeave';
import { useCan, usePages } from '@/hooks/workspaces/useWorkspace';

/** The decisions that wait for whoever manages attendance. */
export function WaitingForYou() {
  const { t } = useTranslation();
  const pages = usePages();
  const days = useAttentionCount();
  const leave = useTeamLeave('pending');
  const decidesLeave = useCan('decideLeave');
  const waiting = [
    { name: 'attendance', icon: 'clock', page: 'team-attendance/attention', count: days, more: '' },
    {
      name: 'leave',
      icon: 'sun',
      page: 'leave-approvals',
      count: decidesLeave && leave.data?.length,
      more: leave.hasMore ? '+' : '',
    },
  ] as const;
  const lines = waiting.filter(({ count }) => count);
  return (
    <Card style={{ padding: space.md, gap: 0 }}>
      <SectionLabel>{t('home.waiting.title')}</SectionLabel>
      {lines.map(({ name, icon, page, count, more }) => (
        <Line
          key={name}
          icon={icon}
          title={t(`home.waiting.${name}`)}
          end={<Badge tone="warning" label={`${count}${more}`} />}
          onPress={() => pages.open(page)}
        />
      ))}
      {lines.length === 0 && (
        <Text tone="secondary">
          {days !== undefined && leave.data ? t('home.waiting.nothing') : '–'}
        </Text>
      )}
    </Card>
  );
}
