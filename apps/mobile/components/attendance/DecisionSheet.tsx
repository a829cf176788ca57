import { zodResolver } from '@hookform/resolvers/zod';
import { decision } from '@ttpm/domain/attendance/inputs';
import type { CorrectionRequest } from '@ttpm/domain/attendance/schemas';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Text } from '@/components/ui/Text';
import { useDecideRequest, type Verdict } from '@/hooks/attendance/useRequests';
import { useFormat } from '@/hooks/ui/useFormat';

interface Props {
  request: CorrectionRequest;
  verdict: Verdict;
  onClose: () => void;
  children: ReactNode;
}

export function DecisionSheet({ request, verdict, onClose, children }: Props) {
  const { t } = useTranslation('attendance');
  const decide = useDecideRequest(request, verdict);
  const form = useForm({ resolver: zodResolver(decision), defaultValues: { note: '' } });
  return (
    <FormSheet
      needsConnection
      title={request.employeeName}
      submitLabel={t(`request.${verdict}`)}
      form={form}
      onSubmit={({ note }) => decide.run(note)}
      onClose={onClose}
    >
      <Text tone="secondary">{useFormat().day(request.date)}</Text>
      {children}
      <TextField
        multiline
        control={form.control}
        name="note"
        label={t('request.note')}
        hint={t('request.noteHint')}
      />
    </FormSheet>
  );
}
