import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/Sheet';

interface Props {
  /** Those whose approved leave the change reaches. */
  names: string[];
  onChange: () => Promise<unknown>;
  /** Offers to make the rest of the change and leave those days alone. */
  onSkip?: () => Promise<unknown>;
  onClose: () => void;
}

const maxNamed = 5;

export function LeaveQuestion({ names, onChange, onSkip, onClose }: Props) {
  const { t } = useTranslation('schedule');
  const people =
    names.length > maxNamed ? t('people.count', { count: names.length }) : names.join(' · ');
  return (
    <ConfirmSheet
      title={t('leaveQuestion.title')}
      message={t('leaveQuestion.message', { people })}
      confirmLabel={t('leaveQuestion.change')}
      onConfirm={onChange}
      onClose={onClose}
    >
      {onSkip && (
        <Button
          kind="tinted"
          label={t('leaveQuestion.skip')}
          onPress={() => onSkip().then(onClose)}
        />
      )}
    </ConfirmSheet>
  );
}
