import type { AttendanceRecord } from '@ttpm/domain/attendance/schemas';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { Tone } from '@/constants/theme';
import { useSettle, type Settlement } from '@/hooks/attendance/useAttention';
import { describeError } from '@/services/language/i18n';
import { showToast } from '@/stores/toast';

const tones: Record<Settlement, Tone> = {
  confirm: 'good',
  approved: 'good',
  declined: 'danger',
  applyBreak: 'lunch',
};

interface Props {
  settlement: Settlement;
  records: AttendanceRecord[];
  label?: string;
  grow?: boolean;
}

/** Confirms offline check-ins, decides overtime or applies a planned break, for one day or many. */
export function SettleButton({ settlement, records, label, grow }: Props) {
  const { t } = useTranslation('attendance');
  const { run, isRunning, isOnline } = useSettle(settlement);
  return (
    <Button
      grow={grow}
      kind="tinted"
      tone={tones[settlement]}
      label={label ?? t(`settle.${settlement}`)}
      busy={isRunning}
      disabled={!isOnline}
      onPress={() => run(records).catch((error) => showToast(describeError(error)))}
    />
  );
}
