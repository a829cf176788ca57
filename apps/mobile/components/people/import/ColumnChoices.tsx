import { importFields, type ImportField } from '@ttpm/domain/people/importLimits';
import type { ImportResult } from '@ttpm/domain/people/staffImport';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow, Rows } from '@/components/ui/ListRow';
import { PickerSheet } from '@/components/ui/Pickers';
import { SectionLabel } from '@/components/ui/Text';

interface Props {
  columns: ImportResult['columns'];
  /** The user's own choices, which the preview may not have caught up with. */
  chosen?: (ImportField | null)[];
  onChange: (fields: (ImportField | null)[]) => void;
}

/** Each column of the list, with what it is taken to hold. */
export function ColumnChoices({ columns, chosen, onChange }: Props) {
  const { t } = useTranslation('people');
  const [open, setOpen] = useState<number>();
  const fields = chosen ?? columns.map(({ field }) => field);
  const labelOf = (field?: ImportField | null) => t(`import.holds.${field ?? 'nothing'}`);
  if (columns.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('import.columns')}</SectionLabel>
      <Rows>
        {columns.map(({ heading, example }, at) => (
          <ListRow
            key={at}
            title={heading}
            caption={example}
            end={
              <>
                <Badge tone={fields[at] ? 'link' : 'secondary'} label={labelOf(fields[at])} />
                <Icon name="chevron-down" />
              </>
            }
            onPress={() => setOpen(at)}
          />
        ))}
      </Rows>
      {open !== undefined && (
        <PickerSheet
          title={t('import.whatIsIn', { heading: columns[open]?.heading ?? '' })}
          value={fields[open] ?? null}
          options={[...importFields, null].map((value) => ({ value, label: labelOf(value) }))}
          onPick={(picked) => onChange(fields.map((field, at) => (at === open ? picked : field)))}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
