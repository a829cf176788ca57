// What only a phone can do, through the real screens and server. Only the native side is stood in for.
import { press, until } from './wholeApp';
import { followLink, pressBack, setLaunchLink, sharedMessage } from './native/system';
import { demoForTests, open, shows, untilShown } from './pages';
import { dayMs } from '@ttpm/domain/calendar';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { en } from '@/locales/en';
import { beginSession } from '@/services/account/session';
import { api } from '@/services/api/api';
import { photoStore } from '@/services/device/photoStore';
import { startApp } from '@/services/start';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';
import { camera, jpegOf } from './native/camera';
import { findScheduled, tapNotification } from './native/notifications';

jest.mock('expo-image-picker', () => require('./native/camera').picker);
jest.mock('expo-image-manipulator', () => require('./native/camera').manipulator);

const demo = demoForTests();
const onPage = (name) => until(() => screen.getByRole('heading', { name }));
const untilGone = (text) => until(() => expect(screen.queryAllByText(text)).toHaveLength(0));
const addTask = (title, fields) =>
  api.call('POST /tasks', { workspaceId: demo.orgId, title, ...fields });
const openTask = ({ id }) => open(`/w/${demo.orgId}/tasks/${id}`);

async function personalId() {
  const { items } = await api.call('GET /workspaces');
  return items.find(({ kind }) => kind === 'personal').id;
}

/** Starts the app from its icon or by a link. It draws nothing until it has read its storage. */
function launch(link) {
  setLaunchLink(link);
  useSession.setState({ isReady: false });
  open();
  return startApp();
}

beforeAll(() => void (process.env.EXPO_PUBLIC_SERVER_URL = demo.url));
afterEach(() => expect(console.error.mock.calls).toEqual([]));

describe('an invite link', () => {
  const link = () => `https://work.example/invite/${demo.inviteId}?from=chat`;

  test('leads to sign-in, after which the invite is waiting', async () => {
    await launch(link());
    await untilShown(en.common.account.welcome);
    await beginSession(demo.invited);
    await until(() => screen.getByRole('button', { name: en.common.workspaces.accept }));
    shows(demo.name);
  });

  test('starts the app at the invite, and Accept joins the organization', async () => {
    usePreferences.setState({ lastWorkspaceId: await personalId() });
    await launch(link());
    await press(en.common.workspaces.accept);
    await until(() => expect(usePreferences.getState().lastWorkspaceId).toBe(demo.orgId));
    expect((await api.call('GET /invites')).items).toEqual([]);
  });

  test('that was used already says so, in the running app', async () => {
    await launch();
    await untilShown(demo.name);
    followLink(`ttpm://invite/${demo.inviteId}`);
    await untilShown(en.common.workspaces.staleInvite);
  });
});

describe('signed in as the owner', () => {
  beforeAll(() => beginSession(demo.owner));

  test("a reminder tapped while the app is closed opens its task, in the task's workspace", async () => {
    const { items } = await api.call('GET /workspaces');
    const { employeeId: assigneeId } = items.find(({ id }) => id === demo.orgId);
    const dueAt = new Date(Date.now() + dayMs).toISOString();
    const { title } = await addTask('Order gas', { assigneeId, dueAt, reminderMinutes: 30 });
    const lastOpen = await personalId();
    open(`/w/${lastOpen}`);
    await until(() => expect(findScheduled(title)).toBeDefined());
    const reminder = findScheduled(title);
    screen.unmount();
    expect(usePreferences.getState().lastWorkspaceId).toBe(lastOpen);

    tapNotification(reminder);
    await launch();
    await onPage(title);
    expect(usePreferences.getState().lastWorkspaceId).toBe(demo.orgId);

    // The tap is followed once: the next start is an ordinary one.
    screen.unmount();
    usePreferences.setState({ lastWorkspaceId: lastOpen });
    await launch();
    await until(() => screen.getByRole('button', { name: en.tasks.newTask }));
    expect(usePreferences.getState().lastWorkspaceId).toBe(lastOpen);

    await until(() => expect(findScheduled(title)).toBeDefined());
    tapNotification(reminder);
    await onPage(title);
    expect(usePreferences.getState().lastWorkspaceId).toBe(demo.orgId);
  });

  describe('the camera', () => {
    beforeEach(() => Object.assign(camera, { isAllowed: true, isCancelled: false }));

    test("a task's photo reaches the server scaled down, and leaves the phone", async () => {
      const task = await addTask('Clean the grill');
      openTask(task);
      await press(en.tasks.photos.take);
      await until(() => screen.getByRole('button', { name: 'Remove photo 1' }));
      await press(en.tasks.send);
      await until(() => screen.getAllByLabelText('Photo 1 of 1'));

      const { photos } = await api.call('GET /tasks/:id', { id: task.id });
      expect(photos).toHaveLength(1);
      const [{ id }] = photos;
      const stored = (size) =>
        api.call('GET /tasks/:taskId/photos/:id', { taskId: task.id, id, size });
      expect((await stored('full')).uri).toBe(`data:image/jpeg;base64,${jpegOf(1200, 1600)}`);
      expect((await stored('thumbnail')).uri).toBe(`data:image/jpeg;base64,${jpegOf(200, 200)}`);
      await until(async () =>
        expect(await photoStore.read(demo.owner.user.id, id)).toBeUndefined(),
      );
    });

    test('a refusal says what to do, and backing out adds nothing', async () => {
      const task = await addTask('Clean the oven');
      camera.isAllowed = false;
      openTask(task);
      await press(en.tasks.photos.take);
      await untilShown(en.tasks.errors.camera_denied);

      Object.assign(camera, { isAllowed: true, isCancelled: true });
      await press(en.tasks.photos.take);
      await untilGone(en.tasks.errors.camera_denied);
      await until(() => expect(screen.queryAllByLabelText(en.common.loading)).toHaveLength(0));
      expect(screen.queryAllByRole('button', { name: 'Remove photo 1' })).toHaveLength(0);
    });
  });

  describe('the share sheet', () => {
    test("gets an invite's link, and the address to sign in with", async () => {
      const { orgId } = demo;
      const person = { orgId, name: 'New cook', email: 'cook@example.com', role: 'employee' };
      const { id, employeeId } = await api.call('POST /invites', person);
      open(`/w/${orgId}/directory/${employeeId}`);
      await press(en.people.invite.share);
      await until(() => expect(sharedMessage()).toContain(`\n${demo.url}/invite/${id}`));
      expect(sharedMessage()).toContain(demo.name);
      expect(sharedMessage()).toContain(person.email);
    });

    test('gets a task as text with its link, and outlasts the menu that opened it', async () => {
      const task = await addTask('Count the till', { notes: 'Both drawers' });
      openTask(task);
      await press(/^More for/);
      await press(en.tasks.chase.share, 'menuitem');
      await untilGone(en.tasks.chase.share);
      const link = `${demo.url}/w/${demo.orgId}/tasks/${task.id}`;
      await until(() => expect(sharedMessage()).toBe(`Count the till\nBoth drawers\n${link}`));
    });
  });

  test('a swipe across a page is left to its tasks, which iOS 26 would take for Back', async () => {
    open(`/w/${demo.orgId}/my-tasks`);
    await until(() => screen.UNSAFE_getAllByProps({ fullScreenSwipeEnabled: false }));
  });

  if (Platform.OS === 'android') {
    describe("Android's Back", () => {
      const field = (label) => until(() => screen.getByLabelText(label));

      test('asks before it drops a half-filled form, and closes an untouched one', async () => {
        open(`/w/${demo.orgId}/team-tasks`);
        await press(en.tasks.newTask);
        fireEvent.changeText(await field(en.tasks.fields.title), 'Buy char');
        pressBack();
        await untilShown(en.common.discardChanges);
        // A second Back answers the question, and not by discarding.
        pressBack();
        await untilGone(en.common.discardChanges);
        screen.getByDisplayValue('Buy char');

        pressBack();
        await press(en.common.discard);
        await untilGone(en.tasks.fields.notes);

        await press(en.tasks.newTask);
        expect((await field(en.tasks.fields.title)).props.value).toBe('');
        pressBack();
        await untilGone(en.tasks.fields.notes);
        screen.getByRole('button', { name: en.tasks.newTask });
      });

      test('leaves a page, whose half-written comment is there on return', async () => {
        const { id, title } = await addTask('Fix the tap');
        const link = `ttpm://w/${demo.orgId}/tasks/${id}`;
        open(`/w/${demo.orgId}/leave`);
        await untilShown(demo.name);
        followLink(link);
        fireEvent.changeText(await field(en.tasks.comment), 'The washer is');
        pressBack();
        await untilGone(title);
        followLink(link);
        await until(() => screen.getByDisplayValue('The washer is'));
      });
    });
  }
});
