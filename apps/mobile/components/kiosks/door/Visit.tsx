import type { KioskPerson } from '@ttpm/domain/kiosks/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Note } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useTimeout } from '@/hooks/kiosks/useTimeout';
import { useVisit } from '@/hooks/kiosks/useVisit';
import type { OpenKiosk } from '@/services/kiosks/openKiosk';
import { describeProblem } from '@/services/language/i18n';
import { Actions } from './Actions';
import { Keypad } from './Keypad';
import { idleMs, useStatusWords } from './looks';
import { Receipt } from './Receipt';

const receiptMs = 3000;
const refusalMs = 6000;

interface Props {
  kiosk: OpenKiosk;
  person: KioskPerson;
  timeZone: string;
  onEnd: () => void;
}

type Turn = ReturnType<typeof useVisit>;

/** What to do now, and anything that went wrong. */
function Prompt({ visit: { step, problem }, timeZone }: { visit: Turn; timeZone: string }) {
  const { t } = useTranslation('kiosks');
  const statusWords = useStatusWords(timeZone);
  return (
    <>
      <Text center variant="cardTitle" tone="secondary">
        {step.name === 'pin' && t('door.typePin')}
        {step.name === 'newPin' && t(step.first ? 'door.repeatPin' : 'door.typeNewPin')}
        {step.name === 'action' && statusWords(step.status)}
      </Text>
      {step.name === 'action' && step.unproved && (
        <Note tone="warning" label={t(`door.unproved.${step.unproved}`)} />
      )}
      {step.name === 'action' && step.isPinChanged && (
        <Note tone="good" icon="check" label={t('door.pinChanged')} />
      )}
      {problem && <Note tone="danger" icon="alert-circle" label={describeProblem(problem)} />}
    </>
  );
}

function OtherWays({ visit, onEnd }: { visit: Turn; onEnd: () => void }) {
  const { t } = useTranslation(['kiosks', 'common']);
  const { step, problem } = visit;
  return (
    <Row wrap style={styles.otherWays}>
      <Button
        kind="outlined"
        tone="text"
        icon="arrow-left"
        label={t('common:back')}
        onPress={onEnd}
      />
      {step.name === 'pin' && problem && (
        <Button kind="plain" label={t('door.skipPin')} onPress={visit.skipPin} />
      )}
      {step.name === 'action' && !step.unproved && (
        <Button kind="plain" label={t('pin.change')} onPress={() => visit.changePin(step.status)} />
      )}
    </Row>
  );
}

export function Visit({ kiosk, person, timeZone, onEnd }: Props) {
  const visit = useVisit(kiosk, person);
  const { step, isBusy } = visit;
  const { width, height } = useWindowDimensions();
  const [keysPressed, setKeysPressed] = useState(0);
  const waitMs = {
    pin: idleMs,
    newPin: idleMs,
    action: idleMs,
    receipt: receiptMs,
    refused: refusalMs,
  };
  useTimeout(onEnd, isBusy ? undefined : waitMs[step.name], `${step.name} ${keysPressed}`);

  if (step.name === 'receipt') {
    return <Receipt name={person.name} receipt={step} timeZone={timeZone} onEnd={onEnd} />;
  }
  const isSideways = width > height;
  const otherWays = <OtherWays visit={visit} onEnd={onEnd} />;
  return (
    <ScrollView contentContainerStyle={[styles.page, isSideways && styles.sideways]}>
      <Column gap="sm" style={[styles.part, isSideways ? styles.beside : styles.above]}>
        <Text center role="heading" aria-level={2} variant="title" numberOfLines={2}>
          {person.name}
        </Text>
        <Prompt visit={visit} timeZone={timeZone} />
        {isSideways && otherWays}
      </Column>
      <View style={[styles.part, isSideways ? styles.beside : styles.below]}>
        {(step.name === 'pin' || step.name === 'newPin') && (
          <Keypad
            isBusy={isBusy}
            onKey={() => setKeysPressed((count) => count + 1)}
            onEnter={step.name === 'pin' ? visit.enterPin : visit.enterNewPin}
          />
        )}
        {step.name === 'action' && (
          <Actions taps={step.status.nextTaps} isBusy={isBusy} onTap={visit.tap} />
        )}
      </View>
      {!isSideways && otherWays}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.lg,
  },
  sideways: { flexDirection: 'row', alignItems: 'stretch', gap: space.xl },
  part: { width: '100%', maxWidth: 420, justifyContent: 'center' },
  // Room for a note, so that the keys don't move under a finger when one appears.
  above: { minHeight: 150 },
  beside: { flex: 1, width: 'auto' },
  below: { flexGrow: 1, maxHeight: 420 },
  otherWays: { justifyContent: 'center' },
});
