import type { KioskAccess } from '@ttpm/domain/kiosks/schemas';
import { useTranslation } from 'react-i18next';
import { PdfButton } from '@/components/files/PdfButton';
import { Note } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { ErrorNote } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useGivePins, type GivenPin } from '@/hooks/kiosks/useKiosks';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';

function PrintPins({ given }: { given: GivenPin[] }) {
  const { t } = useTranslation('kiosks');
  const { name: from } = useWorkspace();
  return (
    <PdfButton
      label={t('pin.print')}
      print={({ textsOf }) => {
        const words = textsOf('kiosks');
        return {
          from,
          name: words('pin.printTitle'),
          title: words('pin.printTitle'),
          subtitle: words('pin.printSubtitle'),
          table: {
            grid: true,
            rowLines: 2,
            columns: [
              { title: textsOf('common')('fields.name'), share: 3 },
              { title: words('fields.pin'), share: 1, align: 'center' },
            ],
            rows: given.map(({ name, pin }) => [name, pin]),
          },
        };
      }}
    />
  );
}

/** Gives a PIN to each of these people, and shows them all once. */
export function GivePinsSheet({ people, onClose }: { people: KioskAccess[]; onClose: () => void }) {
  const { t } = useTranslation(['kiosks', 'common']);
  const { given, run, isRunning, isOnline, error } = useGivePins();
  const showsPins = given.length > 0 && !isRunning;
  const footer = (
    <>
      <ErrorNote error={error} />
      {!isOnline && <Note tone="warning" icon="wifi-off" label={t('common:needsConnection')} />}
      {showsPins && <PrintPins given={given} />}
      {given.length < people.length || isRunning ? (
        <Button
          label={
            isRunning
              ? t('pin.progress', { number: given.length, total: people.length })
              : t('pin.give')
          }
          busy={isRunning}
          disabled={!isOnline}
          onPress={() => run(people).catch(() => undefined)}
        />
      ) : (
        <Button label={t('pin.handedOut')} onPress={onClose} />
      )}
    </>
  );
  return (
    <Sheet
      title={t('pin.give')}
      hasUnsaved={isRunning || showsPins}
      onClose={onClose}
      footer={footer}
    >
      <Text tone="secondary">
        {showsPins ? t('pin.handOut') : t('pin.giveExplanation', { number: people.length })}
      </Text>
      {showsPins && given.map(({ id, name, pin }) => <Fact key={id} label={name} value={pin} />)}
    </Sheet>
  );
}
