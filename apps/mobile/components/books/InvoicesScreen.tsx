import type { Invoice, InvoiceStatus } from '@ttpm/domain/books/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Chips } from '@/components/ui/Choices';
import { Menu } from '@/components/ui/Menu';
import { RecordList } from '@/components/ui/RecordList';
import { useInvoices, type InvoiceFilter } from '@/hooks/books/useInvoices';
import { useSearch } from '@/hooks/books/useSearch';
import { useInvoiceTotals } from '@/hooks/books/useTotals';
import type { LoadedList } from '@/hooks/data/useRecords';
import { useCsvExport } from '@/hooks/files/useCsvExport';
import { useMoney } from '@/hooks/money/useMoney';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { usePages, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { InvoiceRow, useInvoiceColumns } from './InvoiceRow';
import { InvoiceSheet } from './InvoiceSheet';
import { ListControls, TitleActions, TotalLine } from './ListControls';
import { statusTones } from './tones';

const statuses = Object.keys(statusTones) as InvoiceStatus[];

const renderInvoice = (invoice: Invoice) => <InvoiceRow invoice={invoice} />;

/** An invoice has no rate until it is paid, so each currency has a total of its own. */
function Total({ filter, list }: { filter: InvoiceFilter; list: LoadedList<Invoice> }) {
  const { t } = useTranslation('books');
  const money = useMoney();
  const totals = useInvoiceTotals(filter, list);
  if (!totals?.length) return null;
  const sum = (field: 'total' | 'owed') =>
    totals.map((total) => money.show(total[field], total.currency)).join(' · ');
  return (
    <TotalLine
      figures={[
        { label: t('invoices.total'), value: sum('total') },
        { label: t('totals.owed'), value: sum('owed') },
      ]}
    />
  );
}

export function InvoicesScreen() {
  const { t } = useTranslation(['books', 'common']);
  const [pages, isWide, columns] = [usePages(), useIsWide(), useInvoiceColumns()];
  const { id: orgId } = useWorkspace();
  const [status, setStatus] = useState<InvoiceStatus>();
  const { search, ...searchBox } = useSearch();
  const [isAdding, setAdding] = useState(false);

  const filter = { status, search };
  const isFiltered = Boolean(status ?? search);
  const list = useInvoices(filter);
  const csv = useCsvExport((call, language) =>
    call('GET /invoices/export', { ...filter, orgId, language }),
  );
  const add = { label: t('invoices.new'), onPress: () => setAdding(true) };
  const open = (id: string) => pages.open(`invoices/${id}`);

  const controls = (
    <ListControls
      {...searchBox}
      chips={
        <Chips
          label={t('filters.status')}
          value={status}
          onChange={setStatus}
          options={[
            { value: undefined, label: t('common:all') },
            ...statuses.map((value) => ({ value, label: t(`invoices.status.${value}`) })),
          ]}
        />
      }
    />
  );

  return (
    <>
      <RecordList
        dense
        title={t('common:destinations.invoices')}
        action={
          <TitleActions controls={controls}>
            <Button icon="plus" label={t('common:add')} onPress={add.onPress} />
            <Menu label={t('more')} items={[csv]} />
          </TitleActions>
        }
        list={list}
        table={{ columns, onOpen: ({ id }) => open(id) }}
        empty={
          isFiltered
            ? { icon: 'search', message: t('common:nothingFound') }
            : { icon: 'file-text', message: t('invoices.empty'), action: add }
        }
        renderItem={renderInvoice}
      >
        {!isWide && controls}
        {isFiltered && <Total filter={filter} list={list} />}
      </RecordList>
      {isAdding && <InvoiceSheet onCreated={open} onClose={() => setAdding(false)} />}
    </>
  );
}
