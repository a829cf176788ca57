import '@/testing/native/installed';
import { Share } from 'react-native';
import { redirectSystemPath } from '@/app/+native-intent';
import { shareLink } from '@/services/device/share';
import { usePreferences } from '@/stores/preferences';
import { inviteLink, linkTo } from './links';

const id = '0b9c7a52-3f0e-4c55-9d51-6a1f2e7c8d34';
beforeAll(() => usePreferences.setState({ serverUrl: 'https://work.example' }));

test("a link leads to the chosen server's web app", () => {
  expect(linkTo('/w/1/tasks/2')).toBe('https://work.example/w/1/tasks/2');
  expect(inviteLink(id)).toBe(`https://work.example/invite/${id}`);
});

test.each([
  `https://work.example/invite/${id}`,
  `https://work.example/invite/${id}.`,
  `https://work.example/invite/${id}/?from=chat&off=100%25`,
  `ttpm://invite/${id}`,
  `ttpm:///invite/${id}`,
  `/invite/${id}`,
])('%s opens the invite', (path) => {
  expect(redirectSystemPath({ path })).toBe(`/invite/${id}`);
});

test.each(['', 'ttpm://', 'ttpm://w/1/tasks/2', 'https://work.example/?next=/invite/1'])(
  '"%s" is left to the router',
  (path) => expect(redirectSystemPath({ path })).toBe(path),
);

test('the share sheet gets the text with the link, and reports a dismissal', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: Share.sharedAction });
  expect(await shareLink('Join us', 'https://work.example/x')).toBe('shared');
  expect(share).toHaveBeenCalledWith({ message: 'Join us\nhttps://work.example/x' });
  share.mockResolvedValueOnce({ action: Share.dismissedAction });
  expect(await shareLink('Join us', 'https://work.example/x')).toBe('cancelled');
});
