import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RecordList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { ErrorNote } from '@/components/ui/States';
import { SectionLabel, Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/data/useOnline';
import { useImport, type Importing, type ImportPreview } from '@/hooks/people/useImport';
import { useUninvited } from '@/hooks/people/useInviteEveryone';
import { usePages } from '@/hooks/workspaces/useWorkspace';
import { OfflineNote } from '../ConfirmedAction';
import { InviteEveryoneSheet } from '../InviteEveryoneSheet';
import { ChooseList } from './ChooseList';
import { ColumnChoices } from './ColumnChoices';
import { PreviewRow } from './PreviewRow';
import { Faults, Questions } from './Problems';

interface Props {
  importing: Importing;
  preview: ImportPreview;
}

function Summary({ importing, preview: { people, problemCount } }: Props) {
  const { t } = useTranslation(['people', 'common']);
  const isOnline = useIsOnline();
  const { readError, isReading, isStoring, isCurrent } = importing;
  const number = people.filter(({ listedAs }) => !listedAs).length;
  const listed = people.length - number;
  return (
    <Card>
      {people.length > 0 && <Text variant="cardTitle">{t('import.toAdd', { number })}</Text>}
      {listed > 0 && <Text>{t('import.alreadyListed', { number: listed })}</Text>}
      <Text tone="secondary">{t(problemCount > 0 ? 'import.notReady' : 'import.ready')}</Text>
      <OfflineNote />
      <ErrorNote error={readError ?? importing.storeError} />
      {readError ? (
        <Button label={t('common:retry')} onPress={() => importing.choose({})} />
      ) : (
        <Button
          icon="check"
          label={t('import.store')}
          busy={isReading || isStoring}
          disabled={!isOnline || !isCurrent || problemCount > 0 || number === 0}
          onPress={importing.store}
        />
      )}
      <Button kind="plain" label={t('import.startOver')} onPress={importing.startOver} />
    </Card>
  );
}

function Preview({ importing, preview }: Props) {
  const { t } = useTranslation('people');
  const { list, choose } = importing;
  const data = useMemo(
    () => preview.people.map((person) => ({ ...person, id: String(person.row) })),
    [preview.people],
  );
  const settling = { preview, choices: list ?? {}, onChoose: choose };
  const skip = (row: number) =>
    choose({ skipRows: [...new Set([...(list?.skipRows ?? []), row])] });
  return (
    <RecordList
      dense
      title={t('import.title')}
      subtitle={list?.fileName}
      backTo="directory"
      list={{
        data,
        error: null,
        refetch: async () => choose({}),
      }}
      renderItem={(person) => <PreviewRow person={person} onSkip={() => skip(person.row)} />}
      empty={{ icon: 'users', message: t('import.nobodyYet') }}
    >
      <Summary importing={importing} preview={preview} />
      <Questions {...settling} />
      <Faults {...settling} />
      <ColumnChoices
        columns={preview.columns}
        chosen={list?.columns}
        onChange={(columns) => choose({ columns })}
      />
      {data.length > 0 && <SectionLabel>{t('import.people')}</SectionLabel>}
    </RecordList>
  );
}

function Imported({ number }: { number: number }) {
  const { t } = useTranslation('people');
  const pages = usePages();
  const hasUninvited = useUninvited().length > 0;
  const [isInviting, setInviting] = useState(false);
  return (
    <>
      <Note tone="good" icon="check-circle" label={t('import.added', { number })} />
      {hasUninvited && (
        <Button icon="send" label={t('everyone.title')} onPress={() => setInviting(true)} />
      )}
      <Button
        kind="tinted"
        label={t('import.openDirectory')}
        onPress={() => pages.back('directory')}
      />
      {isInviting && <InviteEveryoneSheet onClose={() => setInviting(false)} />}
    </>
  );
}

export function ImportScreen() {
  const { t } = useTranslation('people');
  const importing = useImport();
  // Kept here, so that it is still there to mend after a look at the preview.
  const [pasted, setPasted] = useState('');
  const { preview } = importing;
  if (preview?.added === 0) return <Preview importing={importing} preview={preview} />;
  return (
    <Screen title={t('import.title')} backTo="directory">
      {preview ? (
        <Imported number={preview.added} />
      ) : (
        <ChooseList importing={importing} pasted={pasted} onPaste={setPasted} />
      )}
    </Screen>
  );
}
