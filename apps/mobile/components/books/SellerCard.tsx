import { zodResolver } from '@hookform/resolvers/zod';
import { sellerFields, type Seller } from '@ttpm/domain/books/seller';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { SyncMark } from '@/components/sync/SyncMark';
import { Button } from '@/components/ui/Button';
import { Card, Line } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/States';
import { SectionLabel } from '@/components/ui/Text';
import { changeSeller, useSeller } from '@/hooks/books/useSeller';
import { useEdits } from '@/hooks/data/useEdits';
import { leftToRight } from '@/hooks/ui/useFormat';

function SellerSheet({ seen, onClose }: { seen: Seller; onClose: () => void }) {
  const { t } = useTranslation('books');
  const { submit } = useEdits();
  const { address, phone, paymentDetails } = seen;
  const form = useForm({
    resolver: zodResolver(sellerFields),
    defaultValues: { address, phone, paymentDetails },
  });
  const { control } = form;
  const title = t('seller.title');
  return (
    <FormSheet
      title={title}
      form={form}
      onSubmit={(fields) => submit(changeSeller(title, seen, fields))}
      onClose={onClose}
    >
      <TextField control={control} name="address" label={t('fields.address')} multiline />
      <TextField control={control} name="phone" label={t('seller.phone')} inputMode="tel" />
      <TextField
        control={control}
        name="paymentDetails"
        label={t('fields.paymentDetails')}
        hint={t('seller.paymentHint')}
        multiline
      />
    </FormSheet>
  );
}

/** The part of Settings that says what invoices carry about the organization. */
export function SellerCard() {
  const { t } = useTranslation('books');
  const [edited, setEdited] = useState<Seller>();
  const line = (title: string, text: string) => (
    <Line title={title} caption={text || t('seller.notSet')} />
  );
  return (
    <>
      <SectionLabel>{t('seller.title')}</SectionLabel>
      <QueryView query={useSeller()}>
        {(seller) => (
          <Card>
            {line(t('fields.address'), seller.address)}
            {line(t('seller.phone'), seller.phone && leftToRight(seller.phone))}
            {line(t('fields.paymentDetails'), seller.paymentDetails)}
            <SyncMark recordId={seller.id} />
            <Button
              kind="tinted"
              icon="edit-2"
              label={t('seller.edit')}
              onPress={() => setEdited(seller)}
            />
          </Card>
        )}
      </QueryView>
      {edited && <SellerSheet seen={edited} onClose={() => setEdited(undefined)} />}
    </>
  );
}
