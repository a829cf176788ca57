import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { PickerSheet } from '@/components/ui/Pickers';
import { usePeople } from '@/hooks/people/usePeople';
import { useCan, useWorkspace } from '@/hooks/workspaces/useWorkspace';
import { RequestSheet } from './RequestSheet';

interface Person {
  id: string;
  name: string;
}

function PersonPicker({
  onPick,
  onClose,
}: {
  onPick: (person?: Person) => void;
  onClose: () => void;
}) {
  const { t } = useTranslation('leave');
  const { employeeId } = useWorkspace();
  const people = (usePeople().data ?? []).filter(
    ({ id, status }) => id !== employeeId && status !== 'removed',
  );
  return (
    <PickerSheet<string>
      title={t('whoseLeave')}
      value={undefined}
      options={people.map(({ id, name }) => ({ value: id, label: name }))}
      onPick={(picked) => onPick(people.find(({ id }) => id === picked))}
      onClose={onClose}
    />
  );
}

/** Lets a manager or HR enter a colleague's leave. It asks whose, unless a person is given. */
export function EnterLeaveButton({ person }: { person?: Person }) {
  const { t } = useTranslation('leave');
  const { employeeId } = useWorkspace();
  const [isPicking, setPicking] = useState(false);
  const [chosen, setChosen] = useState<Person>();
  if (!useCan('seeLeave') || person?.id === employeeId) return null;
  return (
    <>
      <Button
        kind="tinted"
        icon="sun"
        label={t(person ? 'enter' : 'enterForSomeone')}
        onPress={() => (person ? setChosen(person) : setPicking(true))}
      />
      {isPicking && <PersonPicker onPick={setChosen} onClose={() => setPicking(false)} />}
      {chosen && <RequestSheet person={chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
}
