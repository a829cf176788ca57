import { until } from './wholeApp';
import { demoForTests, open, routes, shows, untilShown } from './pages';
import { addDays } from '@ttpm/domain/calendar';
import { dateIn } from '@ttpm/domain/zones';
import { screen } from '@testing-library/react-native';
import axios from 'axios';
import { Directed } from '@/components/ui/Layout';
import { Skeleton } from '@/components/ui/States';
import { en } from '@/locales/en';
import { beginSession } from '@/services/account/session';
import { api } from '@/services/api/api';
import { queryClient } from '@/services/cache/queryClient';
import { i18n } from '@/services/language/i18n';
import { useConnection } from '@/stores/connection';
import { usePreferences } from '@/stores/preferences';
import { useSession } from '@/stores/session';

const demo = demoForTests();
const textsLike = (text) => screen.queryAllByText(text).map(({ props }) => String(props.children));

/** A parameter such as `taskId` is filled from `/tasks`, and the page must show that record's label. */
async function findRecord(parameter) {
  const list = `/${parameter.replace(/Id$/, 's')}?orgId=${demo.orgId}&workspaceId=${demo.orgId}`;
  const headers = { authorization: `Bearer ${demo.owner.accessToken}` };
  const { data } = await axios.get(demo.url + list, { headers });
  return data.items
    .map(({ id, name, title, number }) => ({ id, label: name ?? title ?? number }))
    .find(({ label }) => label);
}

async function fillIn(route) {
  const values = { workspaceId: demo.orgId, date: addDays(dateIn(Date.now(), 'UTC'), -3) };
  const content = [];
  for (const [, name] of route.matchAll(/\[(\w+)\]/g)) {
    if (values[name]) continue;
    const { id, label } = await findRecord(name);
    values[name] = id;
    content.push(label);
  }
  return { path: route.replace(/\[(\w+)\]/g, (_all, name) => values[name]), content };
}

async function expectWholePage(content) {
  await until(() => {
    expect(queryClient.isFetching()).toBe(0);
    // A list with more pages to come ends in a one-row skeleton.
    const waiting = screen.UNSAFE_queryAllByType(Skeleton).filter(({ props }) => props.rows !== 1);
    expect(waiting.length).toBe(0);
    screen.getAllByRole('heading');
    content.forEach(shows);
  });
  const failed = queryClient.getQueryCache().findAll({ predicate: ({ state }) => state.error });
  expect(failed.map(({ queryKey }) => queryKey)).toEqual([]);
  for (const code of ['crashed', 'forbidden', 'not_found', 'offline', 'unexpected']) {
    expect(textsLike(i18n.t(`errors.${code}`))).toEqual([]);
  }
  expect(textsLike(/undefined|NaN|\{\{/)).toEqual([]);
  expect(console.error.mock.calls).toEqual([]);
}

test('an invite link on a phone with no server asks for the address', async () => {
  open(`/invite/${demo.inviteId}`);
  await untilShown(en.common.account.serverHint);
});

test('/sign-in shows the server that the build names', async () => {
  process.env.EXPO_PUBLIC_SERVER_URL = demo.url;
  open('/sign-in');
  await expectWholePage([en.common.account.welcome, demo.url]);
});

test('a session stays with its server when a later build names another', async () => {
  await beginSession(demo.invited);
  process.env.EXPO_PUBLIC_SERVER_URL = 'http://127.0.0.1:0';
  expect(await api.call('GET /account')).toMatchObject({ id: demo.invited.user.id });
});

test('/invite/[inviteId] offers the invite', async () => {
  open(`/invite/${demo.inviteId}`);
  await expectWholePage([demo.name]);
});

describe('signed in as the owner', () => {
  beforeAll(() => beginSession(demo.owner));

  test('the hub goes live', async () => {
    await until(() => expect(useConnection.getState().hub).toBe('live'));
    expect(useSession.getState().user.id).toBe(demo.owner.user.id);
  });

  const testedApart = ['/sign-in', '/invite/[inviteId]', '/+not-found'];
  test.each(routes.filter((route) => !testedApart.includes(route)))('%s', async (route) => {
    const { path, content } = await fillIn(route);
    open(path);
    await expectWholePage([demo.name, ...content]);
  });

  test('/+not-found says so', async () => {
    open('/no/such/page');
    await untilShown(en.common.noSuchPage);
  });

  test('Arabic turns the layout with no restart, and has all its plural forms', async () => {
    open(`/w/${demo.orgId}`);
    await expectWholePage([demo.name]);
    usePreferences.setState({ language: 'ar' });
    await until(() =>
      expect(screen.UNSAFE_getByType(Directed).findByType('View')).toHaveStyle({
        direction: 'rtl',
      }),
    );
    await expectWholePage([demo.name]);
    const formFor = (count) =>
      i18n.t('account.unsentTitle', { count, returnDetails: true }).exactUsedKey.split('_')[1];
    expect([1, 2, 3, 11, 100].map(formFor)).toEqual(['one', 'two', 'few', 'many', 'other']);
  });
});
