import type { Day } from '@ttpm/domain/attendance/schemas';
import { Refusal } from '@ttpm/domain/refusal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeopleField } from '@/components/schedule/PeopleField';
import { Note } from '@/components/ui/Badge';
import { useCorrections, type PersonDay } from '@/hooks/attendance/useCorrections';
import { useRequestEdits } from '@/hooks/attendance/useRequests';
import { useTimeWords } from '@/hooks/attendance/useTimeWords';
import { DayEditor } from './DayEditor';

interface SheetProps {
  onClose: () => void;
}

export function RequestSheet(sheet: SheetProps & { day: Day }) {
  const { t } = useTranslation('attendance');
  const { request } = useRequestEdits();
  return (
    <DayEditor
      {...sheet}
      title={t('request.open')}
      submitLabel={t('request.send')}
      onSubmit={request}
    />
  );
}

export function CorrectionSheet({ day, onClose }: SheetProps & { day: PersonDay }) {
  const { t } = useTranslation('attendance');
  const { correct } = useCorrections();
  return (
    <DayEditor
      mayReopen
      day={day}
      title={t('correct.title', { name: day.name })}
      submitLabel={t('correct.save')}
      onSubmit={(change) => correct(day, change)}
      onClose={onClose}
    />
  );
}

/** `days` are those of the people whom the user may correct, all on one date. */
export function BulkCorrectionSheet({
  date,
  days,
  onClose,
}: SheetProps & { date: string; days: PersonDay[] }) {
  const { t } = useTranslation('attendance');
  const { span } = useTimeWords();
  const { correctSeveral } = useCorrections();
  const [ids, setIds] = useState<string[]>([]);
  const chosen = days.filter(({ employeeId }) => ids.includes(employeeId));
  const replaced = chosen.filter(({ record }) => record?.checkIn);
  const shift = chosen[0]?.shift ?? null;
  return (
    <DayEditor
      forSeveral
      day={{ date, shift, state: 'absent', timeOff: null, record: null }}
      title={t('correct.several')}
      submitLabel={t('correct.saveSeveral')}
      onSubmit={(change) => {
        if (chosen.length === 0) throw new Refusal('nobody_chosen', 'Choose at least one person.');
        return correctSeveral(chosen, change);
      }}
      onClose={onClose}
    >
      <PeopleField
        value={ids}
        onChange={setIds}
        options={days.map(({ employeeId, name, record, state }) => ({
          value: employeeId,
          label: name,
          caption: record?.checkIn ? span(date, record) : t(`states.${state}`),
        }))}
      />
      {replaced.length > 0 && (
        <Note tone="warning" label={t('correct.replaces', { number: replaced.length })} />
      )}
    </DayEditor>
  );
}
