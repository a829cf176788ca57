import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Line } from '@/components/ui/Card';
import { serverUrl } from '@/services/api/api';
import { usePreferences } from '@/stores/preferences';
import { toAsciiDigits } from '@ttpm/domain/text';

/** An address typed without a scheme is taken as HTTPS, never as the less safe one. */
const addressForm = z.object({
  url: z
    .string()
    .overwrite((typed) =>
      toAsciiDigits(typed)
        .trim()
        .toLowerCase()
        .replace(/^(?!\w+:\/\/)/, 'https://')
        .replace(/\/+$/, ''),
    )
    .regex(/^https?:\/\/[\w.-]+(:\d{1,5})?$/, 'not_a_server'),
});

function AddressSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(addressForm), defaultValues: { url: serverUrl() } });
  return (
    <FormSheet
      title={t('account.server')}
      form={form}
      onSubmit={({ url }) => usePreferences.setState({ serverUrl: url })}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="url"
        label={t('account.serverAddress')}
        hint={t('account.serverHint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormSheet>
  );
}

/** Lets a phone choose its business's server. Opens by itself when the build names none. */
export function ServerAddress() {
  const { t } = useTranslation();
  const url = usePreferences(serverUrl);
  const [isOpen, setOpen] = useState(!url);
  return (
    <>
      <Line
        icon="server"
        title={t('account.server')}
        caption={url || t('choose')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <AddressSheet onClose={() => setOpen(false)} />}
    </>
  );
}
