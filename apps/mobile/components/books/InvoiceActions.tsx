import { isUnsettled } from '@ttpm/domain/books/invoices';
import type { Invoice } from '@ttpm/domain/books/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useInvoiceEdits } from '@/hooks/books/useInvoices';
import { useMoney } from '@/hooks/money/useMoney';
import { useFormat } from '@/hooks/ui/useFormat';
import { usePages, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { sharePdf } from '@/services/device/pdf';
import { showToast } from '@/stores/toast';
import { invoicePage } from './invoicePage';
import { InvoiceSheet } from './InvoiceSheet';
import { PaymentSheet } from './PaymentSheet';

type Action = 'edit' | 'pay' | 'send' | 'void' | 'delete';

/** An action under way, with the invoice as it was when the action began. */
export interface Opened {
  action: Action;
  seen: Invoice;
}

function ShareButton({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation(['books', 'common']);
  const [format, money, workspace] = [useFormat(), useMoney(), useWorkspace()];
  const [busy, setBusy] = useState(false);

  async function share() {
    setBusy(true);
    await sharePdf(invoicePage(invoice, workspace.name, format, money), invoice.number).catch(() =>
      showToast(t('invoices.shareFailed'), { label: t('common:retry'), onPress: share }),
    );
    setBusy(false);
  }

  return (
    <Button
      grow
      kind="tinted"
      icon="share"
      label={t('invoices.share')}
      busy={busy}
      disabled={!invoice.number}
      onPress={share}
    />
  );
}

interface Props {
  invoice: Invoice;
  onOpen: (action: Action) => void;
}

export function InvoiceActions({ invoice, onOpen }: Props) {
  const { t } = useTranslation(['books', 'common']);
  const { status, number } = invoice;
  return (
    <Column gap="sm">
      {status === 'draft' && (
        <Button icon="send" label={t('invoices.send.action')} onPress={() => onOpen('send')} />
      )}
      {isUnsettled(status) && (
        <Button icon="plus" label={t('invoices.pay')} onPress={() => onOpen('pay')} />
      )}
      <Row wrap>
        <ShareButton invoice={invoice} />
        {status !== 'void' && (
          <Button
            kind="outlined"
            icon="edit-2"
            label={t('common:edit')}
            onPress={() => onOpen('edit')}
          />
        )}
      </Row>
      {!number && (
        <Text variant="caption" tone="secondary">
          {t('invoices.shareWaits')}
        </Text>
      )}
    </Column>
  );
}

export function InvoiceEndings({ invoice: { status, payments }, onOpen }: Props) {
  const { t } = useTranslation('books');
  if (status === 'void' || payments.length > 0) return null;
  const endings = status === 'draft' ? (['void', 'delete'] as const) : (['void'] as const);
  return (
    <Row wrap>
      {endings.map((action) => (
        <Button
          key={action}
          grow
          kind="plain"
          tone="danger"
          label={t(`invoices.${action}.action`)}
          onPress={() => onOpen(action)}
        />
      ))}
    </Row>
  );
}

export function InvoiceActionSheet({ action, seen, onClose }: Opened & { onClose: () => void }) {
  const { t } = useTranslation('books');
  const pages = usePages();
  const edits = useInvoiceEdits();
  if (action === 'edit') return <InvoiceSheet seen={seen} onClose={onClose} />;
  if (action === 'pay') return <PaymentSheet seen={seen} onClose={onClose} />;
  return (
    <ConfirmSheet
      danger={action !== 'send'}
      title={t(`invoices.${action}.title`)}
      message={t(`invoices.${action}.message`)}
      confirmLabel={t(`invoices.${action}.action`)}
      onConfirm={async () => {
        await edits[action](seen);
        if (action === 'delete') pages.back('invoices');
      }}
      onClose={onClose}
    />
  );
}
