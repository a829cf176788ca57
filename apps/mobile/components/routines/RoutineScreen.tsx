import type { Routine } from '@ttpm/domain/routines/schemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SyncMark } from '@/components/sync/SyncMark';
import { Note } from '@/components/ui/Badge';
import { Button, IconButton } from '@/components/ui/Button';
import { Card, Line } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { ConfirmSheet } from '@/components/ui/Sheet';
import { NotLoaded } from '@/components/ui/States';
import { SectionLabel, Text } from '@/components/ui/Text';
import { useColleagueNames } from '@/hooks/projects/useColleagueNames';
import { useRoutine, useRoutineEdits } from '@/hooks/routines/useRoutines';
import { RoutineEditor } from './RoutineEditor';
import { RoutineMonth } from './RoutineMonth';
import { useScheduleWords } from './useScheduleWords';

function Details({ routine }: { routine: Routine }) {
  const { peopleIds, givenTo, onHolidays, needsPhoto, notes, steps } = routine;
  const { t } = useTranslation('routines');
  const names = useColleagueNames();
  const people = peopleIds.flatMap((id) => names.get(id) ?? []);
  return (
    <Card>
      <Line icon="users" title={t(`sharing.${givenTo}`)} caption={people.join(t('separator'))} />
      <Line icon="sun" title={t(onHolidays ? 'runsOnHolidays' : 'skipsHolidays')} />
      {needsPhoto && <Line icon="camera" title={t('needsPhoto')} />}
      {notes !== '' && <Text>{notes}</Text>}
      {steps.length > 0 && <SectionLabel>{t('steps')}</SectionLabel>}
      {steps.map(({ text }, place) => (
        <Row key={place} style={styles.top}>
          <Text tone="secondary">{place + 1}</Text>
          <Text grow>{text}</Text>
        </Row>
      ))}
    </Card>
  );
}

function StateButtons({ routine }: { routine: Routine }) {
  const { t } = useTranslation('routines');
  const { setState } = useRoutineEdits();
  const [isEnding, setEnding] = useState(false);
  const isActive = routine.state === 'active';
  return (
    <Row wrap>
      <Button
        grow
        kind={isActive ? 'outlined' : 'filled'}
        icon={isActive ? 'pause' : 'play'}
        label={t(isActive ? 'pause' : 'resume')}
        onPress={() => setState(routine, isActive ? 'paused' : 'active')}
      />
      {routine.state !== 'ended' && (
        <Button
          grow
          kind="outlined"
          tone="danger"
          icon="stop-circle"
          label={t('end')}
          onPress={() => setEnding(true)}
        />
      )}
      {isEnding && (
        <ConfirmSheet
          danger
          title={t('endQuestion')}
          message={t('endWarning')}
          confirmLabel={t('endRoutine')}
          onConfirm={() => setState(routine, 'ended')}
          onClose={() => setEnding(false)}
        />
      )}
    </Row>
  );
}

function OpenRoutine({ routine }: { routine: Routine }) {
  const { t } = useTranslation('routines');
  const scheduleOf = useScheduleWords('long');
  const [editing, setEditing] = useState<Routine>();
  const { id, title, state } = routine;
  return (
    <Screen
      title={title}
      subtitle={scheduleOf(routine)}
      backTo="routines"
      action={
        <IconButton
          icon="edit-3"
          tone="link"
          label={t('editRoutine')}
          onPress={() => setEditing(routine)}
        />
      }
    >
      <SyncMark recordId={id} />
      {state !== 'active' && <Note tone="warning" icon="pause-circle" label={t(`is.${state}`)} />}
      <Row wrap gap="lg" style={styles.top}>
        <Column style={styles.half}>
          <RoutineMonth routineId={id} />
        </Column>
        <Column style={styles.half}>
          <Details routine={routine} />
          <StateButtons routine={routine} />
        </Column>
      </Row>
      {editing && <RoutineEditor routine={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

export function RoutineScreen({ id }: { id: string }) {
  const { t } = useTranslation('routines');
  const query = useRoutine(id);
  if (query.data) return <OpenRoutine routine={query.data} />;
  return (
    <Screen title={t('title')} backTo="routines">
      <NotLoaded {...query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 340 },
});
