import type { FieldType } from '@ttpm/domain/editKind';
import { amountIn } from '@ttpm/domain/money/amounts';
import { readAmount } from '@ttpm/domain/money/reading';
import { toAsciiDigits } from '@ttpm/domain/text';
import { instantAt, wallTime } from '@ttpm/domain/zones';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  DateField,
  Picked,
  SelectField,
  TextField,
  TimeField,
  type FieldProps,
} from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { WeekdaysField } from '@/components/forms/WeekdaysField';
import { AmountField } from '@/components/money/AmountField';
import { useAssigneeOptions, useProjectOptions } from '@/components/tasks/options';
import { Note } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { DatePicker, TimePicker } from '@/components/ui/Pickers';
import { useCategories } from '@/hooks/books/useCategories';
import { useInvoices } from '@/hooks/books/useInvoices';
import { useShifts } from '@/hooks/schedule/useSchedule';
import { useFormat } from '@/hooks/ui/useFormat';
import { ApiError } from '@/services/api/ApiError';
import { describeProblem, lookUp } from '@/services/language/i18n';
import type { Command, Fields } from '@/services/queue/command';
import { readFields } from '@/services/queue/fields';
import { mendEdit } from '@/services/queue/queue';
import { currencyOf, labelOf, typesOf } from './fieldWords';

type Props = FieldProps<Fields, Fields> & { command: Command };

function CategoryField({ command, ...field }: Props) {
  const { type }: Fields = { ...command.shown, ...command.input };
  const offered = (useCategories().data ?? []).filter(
    ({ kind, archived }) => kind === type && !archived,
  );
  return (
    <SelectField {...field} options={offered.map(({ id, name }) => ({ value: id, label: name }))} />
  );
}

function InvoiceField(field: Props) {
  const options = (useInvoices().data ?? []).map(({ id, number, clientName }) => ({
    value: id,
    label: number,
    caption: clientName,
  }));
  return <SelectField {...field} options={options} clearable />;
}

function ShiftField(field: Props) {
  const options = (useShifts().data ?? []).map(({ id, name }) => ({ value: id, label: name }));
  return <SelectField {...field} options={options} clearable />;
}

const PersonField = (field: Props) => <SelectField {...field} options={useAssigneeOptions()} />;

const ProjectField = (field: Props) => <SelectField {...field} options={useProjectOptions()} />;

function InstantField({ control, name, label }: Props) {
  const format = useFormat();
  const { field } = useController({ control, name });
  const { date, time } = wallTime(String(field.value), format.timeZone);
  const set = (day: string, clock: string) =>
    field.onChange(instantAt(day, clock, format.timeZone));
  return (
    <Row wrap>
      <Picked
        grow
        label={label}
        icon="calendar"
        shown={format.day(date)}
        renderSheet={(close) => (
          <DatePicker title={label} value={date} onPick={(day) => set(day, time)} onClose={close} />
        )}
      />
      <Picked
        grow
        label={lookUp('fields.time', label)}
        icon="clock"
        shown={time}
        renderSheet={(close) => (
          <TimePicker
            title={label}
            value={time}
            onPick={(clock) => set(date, clock)}
            onClose={close}
          />
        )}
      />
    </Row>
  );
}

/** The types of field that a refusal can be about. The rest of an edit is sent again as it is. */
const editors: Partial<Record<FieldType, (props: Props) => ReactNode>> = {
  text: ({ command, ...field }) => <TextField {...field} />,
  longText: ({ command, ...field }) => <TextField {...field} multiline />,
  number: ({ command, ...field }) => <TextField {...field} inputMode="numeric" />,
  money: ({ command, ...field }) => (
    <AmountField {...field} currency={currencyOf(command, command.input)} />
  ),
  date: DateField,
  time: TimeField,
  instant: InstantField,
  weekdays: WeekdaysField,
  person: PersonField,
  project: ProjectField,
  category: CategoryField,
  invoice: InvoiceField,
  shift: ShiftField,
};

/** The filled fields of an edit that can be changed here. Its own record's id can't. */
function mendableFields(command: Command) {
  const types = typesOf(command);
  return Object.entries(readFields(command.input, Object.keys(types))).flatMap(([name, value]) => {
    const type = types[name] ?? 'text';
    const Editor = editors[type];
    return Editor && value !== null && value !== command.recordId
      ? { name, value, type, Editor }
      : [];
  });
}

export const canMend = (command: Command) => mendableFields(command).length > 0;

/** A typed number or amount, as the edit holds it. */
function readTyped(type: FieldType, name: string, typed: unknown, currency: string): unknown {
  const fault = (code: string) =>
    new ApiError({ status: 400, code: 'malformed', message: '', fields: { [name]: code } });
  if (type === 'number') {
    const digits = toAsciiDigits(String(typed)).trim();
    if (!/^-?\d+$/.test(digits)) throw fault('malformed');
    return Number(digits);
  }
  if (type !== 'money') return typed;
  const { value, problem } = readAmount(String(typed), currency);
  if (problem !== undefined) throw fault(problem);
  return amountIn(value, currency);
}

/** Opens a refused edit of any kind, to change what the server objected to and send it again. */
export function MendSheet({ command, onClose }: { command: Command; onClose: () => void }) {
  const { t } = useTranslation('sync');
  const fields = mendableFields(command);
  // Fields go by position here, since the form would read a dot in a name as nesting.
  const defaults = fields.map(({ type, value }, index) => [
    `field${index}`,
    type === 'number' ? String(value) : value,
  ]);
  const form = useForm<Fields>({ defaultValues: Object.fromEntries(defaults) });

  function send(typed: Fields) {
    const currency = currencyOf(command, command.input);
    const mended = fields.map(({ name, type }, index) => [
      name,
      readTyped(type, name, typed[`field${index}`], currency),
    ]);
    return mendEdit(command.id, Object.fromEntries(mended));
  }

  return (
    <FormSheet
      title={t('mend')}
      form={form}
      submitLabel={t('sendAgain')}
      onSubmit={send}
      onClose={onClose}
    >
      {command.problem && <Note tone="warning" label={describeProblem(command.problem)} />}
      {fields.map(({ name, Editor }, index) => (
        <Editor
          key={name}
          control={form.control}
          name={`field${index}`}
          label={labelOf(name)}
          command={command}
        />
      ))}
    </FormSheet>
  );
}
