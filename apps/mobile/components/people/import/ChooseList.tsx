import { importLimits } from '@ttpm/domain/people/importLimits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Labelled } from '@/components/forms/Fields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Input } from '@/components/ui/Input';
import { ErrorNote } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/data/useOnline';
import type { Importing } from '@/hooks/people/useImport';
import { pastedList, pickListFile, type ListFile } from '@/services/device/listFile';
import { OfflineNote } from '../ConfirmedAction';

interface Props {
  importing: Importing;
  pasted: string;
  onPaste: (text: string) => void;
}

export function ChooseList({ importing, pasted, onPaste }: Props) {
  const { t } = useTranslation('people');
  const isOnline = useIsOnline();
  const [error, setError] = useState<unknown>();
  const { list, isReading } = importing;

  async function read(getFile: () => ListFile | Promise<ListFile | undefined>) {
    try {
      setError(undefined);
      const file = await getFile();
      if (file) importing.read(file);
    } catch (failure) {
      setError(failure);
    }
  }

  return (
    <>
      <OfflineNote />
      <ErrorNote error={error ?? importing.readError} />
      <Card>
        <Text>{t('import.intro')}</Text>
        <Button
          icon="file-text"
          label={t('import.chooseFile')}
          busy={isReading && Boolean(list?.fileName)}
          disabled={!isOnline}
          onPress={() => read(pickListFile)}
        />
        <Text variant="caption" tone="secondary">
          {t('import.limits', importLimits)}
        </Text>
      </Card>
      <Card>
        <Labelled label={t('import.paste')} hint={t('import.pasteHint')}>
          <Input
            multiline
            label={t('import.paste')}
            value={pasted}
            onChangeText={onPaste}
            autoCorrect={false}
            style={{ height: 140 }}
          />
        </Labelled>
        <Button
          kind="tinted"
          label={t('import.readPasted')}
          busy={isReading && !list?.fileName}
          disabled={!isOnline || !pasted.trim()}
          onPress={() => read(() => pastedList(pasted))}
        />
      </Card>
    </>
  );
}
