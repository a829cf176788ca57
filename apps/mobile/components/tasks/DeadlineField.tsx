import {
  deadlineOn,
  deadlineShortcuts,
  lastMinuteOfDay,
  shortcutDeadline,
  type DeadlineShortcut,
} from '@ttpm/domain/tasks/deadlines';
import { dateIn, instantAt, wallTime } from '@ttpm/domain/zones';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Picked } from '@/components/forms/Fields';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Chip } from '@/components/ui/Choices';
import { Column, Row } from '@/components/ui/Layout';
import { DatePicker, TimePicker } from '@/components/ui/Pickers';
import { shareOfRow } from '@/components/ui/textScale';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/hooks/ui/useFormat';

interface Props {
  value: string | null;
  onChange: (dueAt: string | null) => void;
}

/** A shortcut changes the date and keeps the time. Tapping the selected one clears the deadline. */
export function DeadlineChips({ value, onChange }: Props) {
  const { t } = useTranslation('tasks');
  const { timeZone } = useFormat();
  const dueAt = (shortcut: DeadlineShortcut) =>
    shortcutDeadline(shortcut, new Date().toISOString(), timeZone, value);
  return (Object.keys(deadlineShortcuts) as DeadlineShortcut[]).map((shortcut) => {
    const isOn = value !== null && dateIn(value, timeZone) === dateIn(dueAt(shortcut), timeZone);
    return (
      <Chip
        key={shortcut}
        role="checkbox"
        label={t(`shortcuts.${shortcut}`)}
        selected={isOn}
        onPress={() => onChange(isOn ? null : dueAt(shortcut))}
      />
    );
  });
}

/** A date and a time in the workspace's zone. A date alone means the end of that day. */
export function DeadlineField({
  label,
  fault,
  value,
  onChange,
}: Props & { label: string; fault?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const wall = value ? wallTime(value, format.timeZone) : undefined;
  const set = (date = format.today(), time = lastMinuteOfDay) =>
    onChange(instantAt(date, time, format.timeZone));
  return (
    <Column gap="xs">
      <Row wrap>
        <Column style={{ ...shareOfRow(150), alignSelf: 'flex-start' }}>
          <Picked
            label={label}
            fault={fault}
            icon="calendar"
            shown={wall && format.day(wall.date)}
            onClear={() => onChange(null)}
            renderSheet={(close) => (
              <DatePicker
                title={label}
                value={wall?.date}
                onPick={(date) => set(date, wall?.time)}
                onClose={close}
              />
            )}
          />
        </Column>
        <Column style={{ ...shareOfRow(100), alignSelf: 'flex-start' }}>
          <Picked
            label={t('time')}
            icon="clock"
            shown={wall?.time}
            renderSheet={(close) => (
              <TimePicker
                title={t('time')}
                value={wall?.time}
                onPick={(time) => set(wall?.date, time)}
                onClose={close}
              />
            )}
          />
        </Column>
      </Row>
      <Row wrap style={{ rowGap: 0 }}>
        <DeadlineChips value={value} onChange={onChange} />
      </Row>
    </Column>
  );
}

interface SheetProps {
  /** Is given what each task's deadline becomes. */
  onPick: (change: (current: string | null) => string | null) => void;
  onClose: () => void;
}

/** A new deadline for several tasks. */
export function DeadlineSheet({ onPick, onClose }: SheetProps) {
  const { t } = useTranslation('tasks');
  const { timeZone } = useFormat();
  const [dueAt, setDueAt] = useState<string | null>(null);
  const [keepsTimes, setKeepsTimes] = useState(true);

  function change(picked: string | null) {
    if (picked && wallTime(picked, timeZone).time !== lastMinuteOfDay) setKeepsTimes(false);
    setDueAt(picked);
  }

  const moved = (current: string | null) =>
    dueAt && keepsTimes && current ? deadlineOn(dateIn(dueAt, timeZone), current, timeZone) : dueAt;
  const footer = (
    <>
      <Button label={t('setDeadline')} disabled={!dueAt} onPress={() => onPick(moved)} />
      <Button kind="plain" label={t('removeDeadline')} onPress={() => onPick(() => null)} />
    </>
  );
  return (
    <Sheet title={t('deadline')} onClose={onClose} footer={footer}>
      <DeadlineField label={t('deadline')} value={dueAt} onChange={change} />
      <Checkbox label={t('keepsTime')} value={keepsTimes} onChange={setKeepsTimes} />
    </Sheet>
  );
}
