import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { signOut } from '@/services/account/session';
import { useQueue } from '@/stores/queue';

/** Signs out, after a warning if edits are still unsent. */
export function SignOut({ renderButton }: { renderButton: (onPress: () => void) => ReactNode }) {
  const { t } = useTranslation();
  const count = useQueue(({ commands }) => commands.length);
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      {renderButton(() => (count > 0 ? setAsking(true) : void signOut()))}
      {isAsking && (
        <ConfirmSheet
          danger
          title={t('account.unsentTitle', { count })}
          message={t('account.unsentMessage')}
          confirmLabel={t('account.signOutAnyway')}
          onConfirm={() => void signOut()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
