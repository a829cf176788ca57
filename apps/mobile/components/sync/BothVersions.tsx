import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { radius, space, tint } from '@/constants/theme';
import { useColors } from '@/hooks/ui/useColors';
import { useFormat, type Format } from '@/hooks/ui/useFormat';
import { nameOfRecord } from '@/services/cache/names';
import { lookUp } from '@/services/language/i18n';
import type { Command, Fields } from '@/services/queue/command';
import { compareVersions } from '@/services/queue/conflicts';

/** Puts any field's value into words, going by its shape. */
function inWords(field: string, value: unknown, format: Format): string {
  if (value === null || value === undefined || value === '') return '—';
  if (typeof value === 'boolean') return lookUp(value ? 'yes' : 'no', '');
  if (Array.isArray(value)) return value.map((item) => inWords(field, item, format)).join('\n');
  if (typeof value === 'object') {
    const parts = Object.entries(value).filter(([part]) => part !== 'id');
    return parts.map(([part, inner]) => inWords(part, inner, format)).join(' · ');
  }
  const text = String(value);
  if (/^\d{4}-\d\d-\d\dT[\d:.]+Z$/.test(text)) return format.dateTime(text);
  if (/^\d{4}-\d\d-\d\d$/.test(text) && /date|day/i.test(field)) return format.date(text);
  if (field.endsWith('Id')) return nameOfRecord(text) ?? '…';
  return (/^\w+$/.test(text) && lookUp(`values.${field}.${text}`, '')) || text;
}

/** The user's copy and the server's side by side, with what differs marked. */
export function BothVersions({ command, current }: { command: Command; current: Fields }) {
  const { t } = useTranslation();
  const format = useFormat();
  const marked = { backgroundColor: tint(useColors().warning), borderRadius: radius.control };
  const cell = { padding: space.xs };
  const rows = compareVersions(command, current).map((row) => ({
    ...row,
    label: lookUp(`fields.${row.field}`, ''),
  }));

  return (
    <Column gap="xs">
      <Row>
        <Text grow variant="strong" style={cell}>
          {t('sync.mine')}
        </Text>
        <Text grow variant="strong" style={cell}>
          {t('sync.theirs')}
        </Text>
      </Row>
      {rows
        .filter(({ label, mine, differs }) => label && (mine || differs))
        .map(({ field, label, mine, theirs, differs }) => (
          <Column key={field} gap="none" style={[cell, differs && marked]}>
            <Text variant="label" tone={differs ? 'warning' : 'secondary'}>
              {differs ? t('sync.differs', { field: label }) : label}
            </Text>
            <Row gap="lg" style={{ alignItems: 'flex-start' }}>
              <Text grow>{inWords(field, mine, format)}</Text>
              <Text grow>{inWords(field, theirs, format)}</Text>
            </Row>
          </Column>
        ))}
      <Text variant="caption" tone="secondary">
        {t('sync.keepMineHint')}
      </Text>
    </Column>
  );
}
