import { zodResolver } from '@hookform/resolvers/zod';
import { mayActOn } from '@ttpm/domain/permissions';
import { assignmentFields, type RosterEntry } from '@ttpm/domain/schedule/rotaSchemas';
import { spanCheck } from '@ttpm/domain/schedule/schemas';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { DateField, SelectField } from '@/components/forms/Fields';
import { FormSheet } from '@/components/forms/FormSheet';
import { Note } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Layout';
import { useRotaEdits } from '@/hooks/schedule/useRotaEdits';
import { useRoster } from '@/hooks/schedule/useSchedule';
import { useFormat } from '@/hooks/ui/useFormat';
import { useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { LeaveQuestion } from './LeaveQuestion';
import { PeopleFormField } from './PeopleField';
import { AssignmentList, useAssignmentWords } from './Assignments';
import { useShiftOptions } from './useShiftOptions';

const assignmentForm = assignmentFields.check(spanCheck('startsOn', 'endsOn'));
type Assignment = z.infer<typeof assignmentForm>;

interface Props {
  /** Opens it for one person, with the assignments that they have. */
  person?: RosterEntry;
  onClose: () => void;
}

export function AssignSheet({ person, onClose }: Props) {
  const { t } = useTranslation('schedule');
  const workspace = useWorkspace();
  const { assign } = useRotaEdits();
  const roster = useRoster().data ?? [];
  const shifts = useShiftOptions();
  const { summary } = useAssignmentWords();
  const form = useForm({
    resolver: zodResolver(assignmentForm),
    defaultValues: {
      employeeIds: person ? [person.id] : [],
      shiftId: person?.shiftId ?? shifts[0]?.value ?? null,
      startsOn: useFormat().today(),
      endsOn: null,
    },
  });
  const { control } = form;
  const [employeeIds, startsOn, endsOn] = useWatch({
    control,
    name: ['employeeIds', 'startsOn', 'endsOn'],
  });
  const chosenIds = new Set(employeeIds);
  const chosen = roster.filter(({ id }) => chosenIds.has(id));
  const onLeave = chosen.filter(({ leave }) =>
    leave.some(({ startDate, endDate }) => endDate >= startsOn && startDate <= (endsOn ?? endDate)),
  );
  const hasLaterChange =
    !endsOn && chosen.some(({ standing }) => standing.some((each) => each.startsOn > startsOn));

  const [asking, setAsking] = useState<Assignment>();
  // The form closes itself once it has been submitted, but must stay open under the question.
  const isAsking = useRef(false);
  function save(assignment: Assignment) {
    if (onLeave.length === 0) return assign(assignment);
    isAsking.current = true;
    setAsking(assignment);
  }

  return (
    <FormSheet
      title={t('assign.title')}
      form={form}
      onSubmit={save}
      onClose={() => isAsking.current || onClose()}
    >
      <PeopleFormField
        control={control}
        name="employeeIds"
        options={roster
          .filter(({ id }) => mayActOn(workspace, id))
          .map((each) => ({ value: each.id, label: each.name, caption: summary(each) }))}
      />
      <SelectField
        control={control}
        name="shiftId"
        label={t('assign.shift')}
        options={[...shifts, { value: null, label: t('assign.none') }]}
      />
      <Row wrap gap="md">
        <DateField grow control={control} name="startsOn" label={t('fields.startsOn')} />
        <DateField
          grow
          clearable
          control={control}
          name="endsOn"
          label={t('assign.until')}
          min={startsOn}
        />
      </Row>
      <Note
        tone={hasLaterChange ? 'warning' : 'link'}
        label={t(
          endsOn ? 'assign.datedHint' : hasLaterChange ? 'assign.laterHint' : 'assign.standingHint',
        )}
      />
      {chosen.length === 1 && chosen.map((each) => <AssignmentList key={each.id} person={each} />)}
      {asking && (
        <LeaveQuestion
          names={onLeave.map(({ name }) => name)}
          onChange={() => assign(asking).then(onClose)}
          onClose={() => {
            isAsking.current = false;
            setAsking(undefined);
          }}
        />
      )}
    </FormSheet>
  );
}
