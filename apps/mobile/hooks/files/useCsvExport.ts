import { useMutation } from '@tanstack/react-query';
import type { Language } from '@ttpm/domain/accounts/schemas';
import type { Call } from '@ttpm/domain/contract';
import type { CsvFile } from '@ttpm/domain/csv';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/hooks/data/useOnline';
import { api } from '@/services/api/api';
import { saveCsv } from '@/services/device/csvFile';
import { currentLanguage, describeError } from '@/services/language/i18n';
import { showToast } from '@/stores/toast';

/** Fetches an export in the user's language and hands it over. Its result suits a Button or a menu. */
export function useCsvExport(fetchFile: (call: Call, language: Language) => Promise<CsvFile>) {
  const { t } = useTranslation(['money', 'common']);
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { fileName, csv } = await fetchFile(api.call, currentLanguage());
      await saveCsv(fileName, csv);
    },
    onError: (error) => showToast(describeError(error), { label: t('common:retry'), onPress }),
  });
  const onPress = (): void => mutate();
  return {
    label: t('files.export'),
    icon: 'download' as const,
    disabled: !useIsOnline() || isPending,
    onPress,
  };
}
