import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Menu, type MenuItem } from '@/components/ui/Menu';
import { useAttentionCount } from '@/hooks/attendance/useAttention';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useCan, usePages } from '@/hooks/workspaces/useWorkspace';
import { BreakRulesSheet } from './BreakRulesSheet';

export function AttentionButton() {
  const { t } = useTranslation('attendance');
  const pages = usePages();
  const waiting = useAttentionCount() ?? 0;
  const name = waiting > 0 ? `${t('attention.title')} (${waiting})` : t('attention.title');
  return (
    <Button
      kind={waiting > 0 ? 'tinted' : 'outlined'}
      tone={waiting > 0 ? 'gold' : 'secondary'}
      icon="inbox"
      name={name}
      label={useIsWide() ? name : String(waiting)}
      onPress={() => pages.open('team-attendance/attention')}
    />
  );
}

/** The pages around the grid. A wide screen has room for the first two as buttons. */
export function GridMenu({ onEnterSeveral }: { onEnterSeveral: (() => void) | undefined }) {
  const { t } = useTranslation(['attendance', 'schedule', 'kiosks', 'common']);
  const pages = usePages();
  const [isEditingRules, setEditingRules] = useState(false);
  const mayEditRules = useCan('editSettings');
  const page = (label: string, icon: MenuItem['icon'], path: string): MenuItem => ({
    label,
    icon,
    onPress: () => pages.open(path),
  });
  const main: MenuItem[] = [
    page(t('timesheet.title'), 'grid', 'team-attendance/timesheet'),
    {
      label: t('correct.several'),
      icon: 'users',
      disabled: !onEnterSeveral,
      onPress: () => onEnterSeveral?.(),
    },
  ];
  const buttons = useIsWide() ? main : [];
  return (
    <>
      {buttons.map((item) => (
        <Button key={item.label} {...item} kind="outlined" />
      ))}
      <Menu
        label={t('grid.more')}
        items={[
          ...main.slice(buttons.length),
          page(t('common:destinations.rota'), 'calendar', 'rota'),
          page(t('schedule:shifts.title'), 'clock', 'team-attendance/shifts'),
          page(t('schedule:holidays.title'), 'sun', 'team-attendance/holidays'),
          page(t('kiosks:title'), 'tablet', 'kiosks'),
          mayEditRules && {
            label: t('breakRules.title'),
            icon: 'coffee',
            onPress: () => setEditingRules(true),
          },
        ]}
      />
      {isEditingRules && <BreakRulesSheet onClose={() => setEditingRules(false)} />}
    </>
  );
}
