import type { ImportProblem } from '@ttpm/domain/people/staffImport';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Choices';
import { Column, Row } from '@/components/ui/Layout';
import { SectionLabel, Text } from '@/components/ui/Text';
import type { ImportChoices, ImportPreview } from '@/hooks/people/useImport';
import { describeFault, lookUp } from '@/services/language/i18n';

interface Props {
  preview: ImportPreview;
  choices: ImportChoices;
  onChoose: (choices: ImportChoices) => void;
}

function Place({ problem: { row, column, value } }: { problem: ImportProblem }) {
  const { t } = useTranslation('people');
  const place = column ? t('import.cell', { row, column }) : t('import.row', { row });
  return (
    <Text variant="caption" tone="secondary">
      {value ? t('import.placeHolds', { place, value }) : place}
    </Text>
  );
}

export function Questions({ preview, choices: { answers }, onChoose }: Props) {
  const { t } = useTranslation('people');
  return preview.questions.map((problem) => {
    if (!problem.question) return null;
    const { name, options } = problem.question;
    const label = t(`import.questions.${name}`);
    const labelOf = (option: string) =>
      name === 'sheet' ? option : lookUp(`import.answers.${option}`, option);
    // Another sheet has other columns and rows.
    const choose = (answer?: string) =>
      onChoose(
        name === 'sheet'
          ? { answers: { sheet: answer }, columns: undefined, skipRows: undefined }
          : { answers: { ...answers, [name]: answer } },
      );
    return (
      <Card key={name} edge={answers?.[name] ? undefined : 'gold'}>
        <Text variant="strong">{label}</Text>
        {name !== 'sheet' && <Place problem={problem} />}
        <Chips
          label={label}
          options={options.map((value) => ({ value, label: labelOf(value) }))}
          value={answers?.[name]}
          onChange={choose}
        />
      </Card>
    );
  });
}

export function Faults({ preview, choices: { skipRows = [] }, onChoose }: Props) {
  const { t } = useTranslation('people');
  const faults = preview.problems.filter(({ question }) => !question);
  const number = preview.problemCount - (preview.problems.length - faults.length);
  const isPerson = (row: number) => preview.people.some((person) => person.row === row);
  return (
    <>
      {number > 0 && <SectionLabel>{t('import.problems', { number })}</SectionLabel>}
      {faults.map((problem) => (
        <Card key={problem.message} edge="danger">
          <Row>
            <Column gap="none" grow>
              <Place problem={problem} />
              <Text>{describeFault(problem.code)}</Text>
            </Column>
            {isPerson(problem.row) && (
              <Button
                kind="plain"
                label={t('import.leaveOut')}
                name={t('import.leaveRowOut', { row: problem.row })}
                onPress={() => onChoose({ skipRows: [...new Set([...skipRows, problem.row])] })}
              />
            )}
          </Row>
        </Card>
      ))}
      {skipRows.length > 0 && (
        <Row spread>
          <Text grow tone="secondary">
            {t('import.leftOut', { rows: skipRows.join(' · ') })}
          </Text>
          <Button
            kind="plain"
            label={t('import.putBack')}
            onPress={() => onChoose({ skipRows: [] })}
          />
        </Row>
      )}
    </>
  );
}
