import type { KioskAccess } from '@ttpm/domain/kiosks/schemas';
import { matchesSearch } from '@ttpm/domain/text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button, IconButton } from '@/components/ui/Button';
import { SearchInput } from '@/components/ui/Input';
import { Column, Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { RecordList } from '@/components/ui/RecordList';
import { Sheet } from '@/components/ui/Sheet';
import type { TableColumn } from '@/components/ui/Table';
import { useEveryonesAccess } from '@/hooks/kiosks/useKiosks';
import { AccessControls } from './AccessControls';
import { GivePinsSheet } from './GivePinsSheet';

function PinBadge({ hasPin }: KioskAccess) {
  const { t } = useTranslation('kiosks');
  return <Badge label={t(hasPin ? 'pin.has' : 'pin.hasNone')} tone={hasPin ? 'good' : 'warning'} />;
}

/** Everyone's kiosk settings, with those who lack a PIN first. */
export function PinList({ tabs }: { tabs: ReactNode }) {
  const { t } = useTranslation(['kiosks', 'common']);
  const everyone = useEveryonesAccess();
  const [search, setSearch] = useState<string>();
  const [openId, setOpenId] = useState<string>();
  const [toGive, setToGive] = useState<KioskAccess[]>();
  const open = everyone.data?.find(({ id }) => id === openId);
  const withoutPin = everyone.data?.filter(({ hasPin }) => !hasPin) ?? [];
  const shown = everyone.data
    ?.filter(({ name }) => matchesSearch(name, search ?? ''))
    .sort((a, b) => Number(a.hasPin) - Number(b.hasPin));

  const whereOf = ({ kioskOnly }: KioskAccess) => t(kioskOnly ? 'kioskOnly.yes' : 'kioskOnly.no');
  const columns: TableColumn<KioskAccess>[] = [
    {
      key: 'name',
      title: t('common:fields.name'),
      cell: ({ name }) => name,
      sortValue: ({ name }) => name,
    },
    {
      key: 'pin',
      title: t('fields.pin'),
      cell: (person) => (
        <Row>
          <PinBadge {...person} />
        </Row>
      ),
      sortValue: ({ hasPin }) => Number(hasPin),
    },
    { key: 'where', title: t('kioskOnly.column'), cell: whereOf, sortValue: whereOf },
  ];

  return (
    <>
      <RecordList
        dense
        title={t('title')}
        action={
          withoutPin.length > 0 && (
            <Button label={t('pin.give')} onPress={() => setToGive(withoutPin)} />
          )
        }
        list={{ ...everyone, data: shown }}
        renderItem={(person) => (
          <ListRow
            title={person.name}
            caption={whereOf(person)}
            start={<Avatar name={person.name} employeeId={person.id} />}
            end={<PinBadge {...person} />}
            onPress={() => setOpenId(person.id)}
          />
        )}
        table={{ columns, onOpen: ({ id }) => setOpenId(id) }}
        empty={{ icon: 'users', message: t('common:nothingFound') }}
      >
        <Row>
          <Column grow>
            {search === undefined ? (
              tabs
            ) : (
              <SearchInput label={t('common:search')} value={search} onChange={setSearch} />
            )}
          </Column>
          <IconButton
            icon={search === undefined ? 'search' : 'x'}
            label={t(search === undefined ? 'common:search' : 'common:close')}
            onPress={() => setSearch(search === undefined ? '' : undefined)}
          />
        </Row>
      </RecordList>
      {open && (
        <Sheet title={open.name} onClose={() => setOpenId(undefined)}>
          <AccessControls person={open} />
        </Sheet>
      )}
      {toGive && <GivePinsSheet people={toGive} onClose={() => setToGive(undefined)} />}
    </>
  );
}
