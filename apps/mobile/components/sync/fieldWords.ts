import { sayRate } from '@ttpm/domain/books/rates';
import type { LineInput } from '@ttpm/domain/books/schemas';
import type { FieldType } from '@ttpm/domain/editKind';
import { baseCurrency } from '@ttpm/domain/money/amounts';
import { groupDigits } from '@ttpm/domain/money/format';
import { useTranslation } from 'react-i18next';
import { useReminderText } from '@/components/tasks/useReminderText';
import { useMoney } from '@/hooks/money/useMoney';
import { leftToRight, useFormat } from '@/hooks/ui/useFormat';
import { nameOfRecord } from '@/services/cache/names';
import { lookUp } from '@/services/language/i18n';
import type { Command, Fields } from '@/services/queue/command';
import { fieldsOf, readFields } from '@/services/queue/fields';

/** The types of all the fields that an edit shows, in order. */
export function typesOf(command: Command): Record<string, FieldType | undefined> {
  const { alongside, types } = fieldsOf(command);
  return { ...types, ...alongside };
}

/** A part of an object, such as one of the leave balances, goes by its own name. */
export const labelOf = (name: string) =>
  lookUp(
    `fields.${name.replace(/.*\./, '')}`,
    lookUp(`values.type.${name.replace(/.*\./, '')}`, name),
  );

/** The currency of the amounts among an edit's values. */
export function currencyOf(command: Command, values: Fields): string {
  const known: Fields = { ...command.shown, ...command.base?.values, ...values };
  return String(known.currency ?? known.salaryCurrency ?? baseCurrency);
}

/** Puts an edit's fields into the words that the screens use for them. */
export function useFieldWords(command: Command) {
  const { t } = useTranslation('sync');
  const [format, money, reminder] = [useFormat(), useMoney(), useReminderText()];
  const shown: Fields = { ...command.shown };

  /** A record that has gone from the device's lists may still be named by the edit itself. */
  function recordName(name: string, id: unknown) {
    const own =
      command.input[name] === id &&
      (shown[name.replace(/Id$/, 'Name')] ?? shown[name.replace(/Id$/, 'Number')]);
    return nameOfRecord(String(id)) ?? (own ? String(own) : t('unknownRecord'));
  }

  function rate(rateToBase: string, currency: string) {
    const { rate: said, way } = sayRate(rateToBase);
    if (currency === baseCurrency) return '1';
    return t(`rate.${way}`, {
      rate: leftToRight(groupDigits(said)),
      currency: money.currency(currency),
    });
  }

  const line = ({ description, qty, unitPrice }: LineInput, currency: string) =>
    t('line', { description, qty, price: money.show(unitPrice, currency) });

  function breakTaken({ kind, start, end }: { kind: string; start: string; end: string | null }) {
    const times = leftToRight(`${format.time(start)}–${end ? format.time(end) : ''}`);
    return `${lookUp(`values.breakKind.${kind}`, kind)} ${times}`;
  }

  return (name: string, values: Fields): string => {
    const [type = 'text', value] = [typesOf(command)[name], values[name]];
    if (type === 'reminder') return reminder(typeof value === 'number' ? value : null);
    if (value === null || value === undefined || value === '') return '—';
    const [text, currency] = [String(value), currencyOf(command, values)];
    const list = Array.isArray(value) ? value : [];
    const named = () => recordName(name, value);
    const words: Record<typeof type, () => string> = {
      text: () => text,
      longText: () => text,
      number: () => text,
      time: () => text,
      timeSpan: () => leftToRight(Object.values(readFields(value, ['start', 'end'])).join('–')),
      flag: () => lookUp(value ? 'yes' : 'no', text),
      choice: () => lookUp(`values.${/currency$/i.test(name) ? 'currency' : name}.${text}`, text),
      date: () => format.day(text),
      instant: () => format.dateTime(text),
      weekdays: () => list.map((day) => format.weekday(day)).join(t('separator')) || '—',
      money: () => money.show(text, currency),
      rate: () => rate(text, currency),
      lines: () => list.map((each) => line(each, currency)).join('\n'),
      steps: () => list.map((step) => step.text).join('\n') || '—',
      breaks: () => list.map(breakTaken).join('\n') || '—',
      people: () => list.map((id) => recordName(name, id)).join(t('separator')),
      person: named,
      project: named,
      category: named,
      invoice: named,
      shift: named,
    };
    return words[type]();
  };
}
