import type { User } from '@ttpm/domain/accounts/schemas';
import { useTranslation } from 'react-i18next';
import { useUserId } from '@/hooks/account/useAccount';
import { pickPhoto } from '@/services/device/photo';
import type { Edit } from '@/services/queue/command';
import { submitEdit } from '@/services/queue/queue';

/** The profile belongs to the account, so its edits queue there, whichever workspace is open. */
export function useProfileEdits() {
  const { t } = useTranslation('people');
  const userId = useUserId();
  const submit = (edit: Edit) => submitEdit(userId, edit);

  return {
    save: (input: Partial<Pick<User, 'name' | 'phone'>>) =>
      submit({ kind: 'changeAccount', input, label: t('profile.edit') }),

    async choosePhoto() {
      const base64 = await pickPhoto();
      if (base64) await submit({ kind: 'setPhoto', input: { base64 }, label: t('profile.photo') });
    },

    removePhoto: () => submit({ kind: 'removePhoto', input: {}, label: t('profile.photo') }),
  };
}
