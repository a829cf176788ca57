import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Segments } from '@/components/ui/Choices';
import { Rows } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Empty, QueryView } from '@/components/ui/States';
import { useEveryonesAccess, useKiosks, useStrandedTaps } from '@/hooks/kiosks/useKiosks';
import { KioskRow } from './KioskRow';
import { PinList } from './PinList';
import { SetUpSheet } from './SetUpSheet';

function KioskList({ tabs }: { tabs: ReactNode }) {
  const { t } = useTranslation('kiosks');
  const kiosks = useKiosks();
  const strandedTaps = useStrandedTaps();
  const withoutPin = useEveryonesAccess().data?.filter(({ hasPin }) => !hasPin).length ?? 0;
  const [isSettingUp, setSettingUp] = useState(false);
  return (
    <Screen
      title={t('title')}
      action={<Button icon="plus" label={t('setUp.title')} onPress={() => setSettingUp(true)} />}
    >
      {tabs}
      {strandedTaps > 0 && (
        <Note tone="warning" label={t('strandedTaps', { number: strandedTaps })} />
      )}
      <QueryView query={kiosks}>
        {(all) =>
          all.length > 0 ? (
            <Rows>
              {all.map((kiosk) => (
                <KioskRow key={kiosk.id} kiosk={kiosk} />
              ))}
            </Rows>
          ) : (
            <Empty icon="tablet" message={t('none')} />
          )
        }
      </QueryView>
      {withoutPin > 0 && <Note icon="hash" label={t('pin.someHaveNone', { number: withoutPin })} />}
      {isSettingUp && (
        <SetUpSheet
          suggestedName={kiosks.data?.length ? '' : t('firstName')}
          onClose={() => setSettingUp(false)}
        />
      )}
    </Screen>
  );
}

export function KiosksScreen() {
  const { t } = useTranslation('kiosks');
  const [tab, setTab] = useState<'kiosks' | 'pins'>('kiosks');
  const tabs = (
    <Segments
      label={t('show')}
      value={tab}
      onChange={setTab}
      options={[
        { value: 'kiosks', label: t('devices') },
        { value: 'pins', label: t('pin.list') },
      ]}
    />
  );
  return tab === 'kiosks' ? <KioskList tabs={tabs} /> : <PinList tabs={tabs} />;
}
