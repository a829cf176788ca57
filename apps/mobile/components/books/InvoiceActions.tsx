import { isUnsettled } from '@ttpm/domain/books/invoices';
import type { Invoice } from '@ttpm/domain/books/schemas';
import { useTranslation } from 'react-i18next';
import { PdfButton } from '@/components/files/PdfButton';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useInvoiceEdits } from '@/hooks/books/useInvoices';
import { useSeller } from '@/hooks/books/useSeller';
import { usePages, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { invoicePrintout } from './invoicePrintout';
import { InvoiceSheet } from './InvoiceSheet';
import { PaymentSheet } from './PaymentSheet';

type Action = 'edit' | 'pay' | 'send' | 'void' | 'delete';

/** An action under way, with the invoice as it was when the action began. */
export interface Opened {
  action: Action;
  seen: Invoice;
}

interface Props {
  invoice: Invoice;
  onOpen: (action: Action) => void;
}

export function InvoiceActions({ invoice, onOpen }: Props) {
  const { t } = useTranslation(['books', 'common']);
  const { status, number } = invoice;
  const { name } = useWorkspace();
  const { data: seller, error: sellerError } = useSeller();
  const isSellerKnown = Boolean(seller ?? sellerError);
  const isSellerBlank =
    isSellerKnown && !seller?.address && !seller?.phone && !seller?.paymentDetails;
  return (
    <Column gap="sm">
      {status === 'draft' && (
        <Button icon="send" label={t('invoices.send.action')} onPress={() => onOpen('send')} />
      )}
      {isUnsettled(status) && (
        <Button icon="plus" label={t('invoices.pay')} onPress={() => onOpen('pay')} />
      )}
      <Row wrap>
        <PdfButton
          grow
          label={t('invoices.share')}
          disabled={!number || !isSellerKnown}
          print={(wording) => invoicePrintout(invoice, { ...seller, name }, wording)}
        />
        {status !== 'void' && (
          <Button
            kind="outlined"
            icon="edit-2"
            label={t('common:edit')}
            onPress={() => onOpen('edit')}
          />
        )}
      </Row>
      {(!number || isSellerBlank) && (
        <Text variant="caption" tone="secondary">
          {t(number ? 'seller.missing' : 'invoices.shareWaits')}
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
