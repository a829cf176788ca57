import type { Doubt } from '@ttpm/domain/books/doubts';
import { unitsPerDollar } from '@ttpm/domain/books/rates';
import { groupDigits } from '@ttpm/domain/money/format';
import { useState, type ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/forms/FormSheet';
import { Note } from '@/components/ui/Badge';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { useMoney } from '@/hooks/money/useMoney';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';

function DoubtNote({ doubt }: { doubt: Doubt }) {
  const { t } = useTranslation('books');
  const format = useFormat();
  const currency = useMoney().currency(useWorkspace().localCurrency);
  const say = (rate: string) => `${groupDigits(unitsPerDollar(rate))} ${currency}`;
  const label = t(`doubts.${doubt.about}`, {
    rate: 'rate' in doubt ? say(doubt.rate) : '',
    lastRate: 'lastRate' in doubt ? say(doubt.lastRate) : '',
    date: 'date' in doubt ? format.date(doubt.date) : '',
    issueDate: 'issueDate' in doubt ? format.date(doubt.issueDate) : '',
  });
  return <Note tone="warning" icon="alert-triangle" label={label} />;
}

interface Question {
  doubts: Doubt[];
  goOn: () => void;
  /** Fails the save with no error, which leaves the form open with nothing to report. */
  goBack: () => void;
}

type Props<Values extends FieldValues, Output> = ComponentProps<
  typeof FormSheet<Values, Output>
> & {
  doubtsOf: (values: Output) => Doubt[];
};

/** A form that asks before it saves what looks like a slip. */
export function DoubtingSheet<Values extends FieldValues, Output>(props: Props<Values, Output>) {
  const { doubtsOf, onSubmit, children, ...sheet } = props;
  const { t } = useTranslation(['books', 'common']);
  const [question, setQuestion] = useState<Question>();

  async function askFirst(values: Output) {
    const doubts = doubtsOf(values);
    if (doubts.length > 0) {
      await new Promise<void>((goOn, fail) => setQuestion({ doubts, goOn, goBack: () => fail() }));
    }
    return onSubmit(values);
  }

  return (
    <FormSheet {...sheet} onSubmit={askFirst}>
      {children}
      {question && (
        <ConfirmSheet
          title={t('doubts.title')}
          confirmLabel={t('doubts.saveAnyway')}
          cancelLabel={t('common:keepEditing')}
          onConfirm={question.goOn}
          onClose={() => {
            question.goBack();
            setQuestion(undefined);
          }}
        >
          {question.doubts.map((doubt) => (
            <DoubtNote key={doubt.about} doubt={doubt} />
          ))}
        </ConfirmSheet>
      )}
    </FormSheet>
  );
}
