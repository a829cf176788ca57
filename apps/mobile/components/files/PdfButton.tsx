import type { Language } from '@ttpm/domain/accounts/schemas';
import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { wordingIn, type Wording } from '@/hooks/files/wording';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { sharePdf } from '@/services/device/pdf';
import type { Printout } from '@/services/print/printout';
import { toHtml } from '@/services/print/toHtml';

interface Props {
  label: string;
  print: (wording: Wording) => Printout | Promise<Printout>;
}

/** Asks for the language and shares the PDF. It stays open meanwhile, as an iPhone shares from it. */
export function PdfSheet({ label, print, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation(['money', 'common']);
  const { timeZone } = useWorkspace();
  const [attempt, setAttempt] = useState<{ busyIn?: Language; hasFailed?: boolean }>({});

  async function share(language: Language) {
    setAttempt({ busyIn: language });
    try {
      const wording = await wordingIn(language, timeZone);
      const printout = await print(wording);
      const html = toHtml(printout, language, (page, pages) =>
        wording.textsOf('money')('files.page', { page, pages }),
      );
      await sharePdf(html, printout.name, printout.landscape);
      onClose();
    } catch {
      setAttempt({ hasFailed: true });
    }
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <Text tone="secondary">{t('files.language')}</Text>
      <Row wrap>
        {(['en', 'ar'] as const).map((language) => (
          <Button
            key={language}
            grow
            kind="tinted"
            label={t(`common:values.language.${language}`)}
            busy={attempt.busyIn === language}
            disabled={attempt.busyIn !== undefined}
            onPress={() => share(language)}
          />
        ))}
      </Row>
      {attempt.hasFailed && (
        <Text role="alert" tone="danger">
          {t('files.pdfFailed')}
        </Text>
      )}
    </Sheet>
  );
}

export function PdfButton({
  print,
  ...button
}: Props & Omit<ComponentProps<typeof Button>, 'onPress'>) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button kind="tinted" icon="share" {...button} onPress={() => setOpen(true)} />
      {isOpen && <PdfSheet label={button.label} print={print} onClose={() => setOpen(false)} />}
    </>
  );
}
