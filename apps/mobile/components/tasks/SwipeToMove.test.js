import { draftTask } from '@ttpm/domain/tasks/task';
import { act, render } from '@testing-library/react-native';
import { Text } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { GestureRoot } from '@/components/ui/SidewaysDrag';
import { RtlContext } from '@/hooks/ui/useIsRtl';
import { WorkspaceContext } from '@/hooks/workspaces/useWorkspace';
import { queueEdit } from '@/services/queue/queue';
import { SwipeToMove } from './SwipeToMove';

jest.mock('@/services/queue/queue', () => ({ queueEdit: jest.fn(async () => undefined) }));
jest.mock('expo-router', () => ({}));
jest.useFakeTimers();

/** The statuses that one swipe puts in the queue. */
async function swipe({ status, distance, isRtl = false, ending = State.END }) {
  const task = draftTask(
    { id: 't', workspaceId: 'w', title: 'Count', status },
    '2027-03-01T09:00:00.000Z',
  );
  queueEdit.mockClear();
  render(
    <WorkspaceContext value={{ id: 'w' }}>
      <RtlContext value={isRtl}>
        <GestureRoot>
          <SwipeToMove task={task}>
            <Text>{task.title}</Text>
          </SwipeToMove>
        </GestureRoot>
      </RtlContext>
    </WorkspaceContext>,
  );
  await act(async () =>
    fireGestureHandler(getByGestureTestId('sideways'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: distance },
      { state: ending, translationX: distance },
    ]),
  );
  return queueEdit.mock.calls.map(([, edit]) => edit.input.status);
}

test.each([
  [{ status: 'todo', distance: 90 }, ['in_progress']],
  [{ status: 'in_progress', distance: 90 }, ['done']],
  [{ status: 'done', distance: -90 }, ['todo']],
  [{ status: 'todo', distance: -90, isRtl: true }, ['in_progress']],
  [{ status: 'todo', distance: 30 }, []],
  [{ status: 'in_progress', distance: -90 }, []],
  [{ status: 'todo', distance: 90, ending: State.CANCELLED }, []],
])('a swipe of %j queues %j', async (gesture, queued) => {
  expect(await swipe(gesture)).toEqual(queued);
});
