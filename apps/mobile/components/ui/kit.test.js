import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, View } from 'react-native';
import { en } from '@/locales/en';
import { Button } from './Button';
import { Checkbox } from './Checkbox';
import { Chips, Toggle } from './Choices';
import { Input, SearchInput } from './Input';
import { ListRow, Rows } from './ListRow';
import { Menu } from './Menu';
import { Sheet } from './Sheet';
import { Table } from './Table';
import { forgetTap } from './repeatTap';

// The real list draws no rows without a layout to measure.
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));
jest.mock('react-i18next', () => ({
  ...jest.requireActual('react-i18next'),
  useTranslation: () => ({ t: (key) => require('@/locales/en').en.common[key] }),
}));
jest.mock('./Icon', () => ({ Icon: () => null }));

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const button = (name) => screen.getByRole('button', { name });
const tap = (name, pageX = 10) =>
  fireEvent.press(button(name), { nativeEvent: { pageX, pageY: 10 } });

beforeEach(() => {
  jest.useFakeTimers();
  forgetTap();
});
afterEach(() => jest.useRealTimers());

describe('a second tap', () => {
  test('is ignored for half a second, unless the button is repeatable', async () => {
    const [save, digit] = [jest.fn(), jest.fn()];
    render(
      <>
        <Button kind="tinted" label="Save" onPress={save} />
        <Button kind="tinted" label="1" repeatable onPress={digit} />
      </>,
    );
    tap('Save');
    await wait(400);
    tap('Save', 200);
    expect(save).toHaveBeenCalledTimes(1);
    await wait(100);
    tap('Save');
    expect(save).toHaveBeenCalledTimes(2);
    tap('1');
    tap('1');
    expect(digit).toHaveBeenCalledTimes(2);
  });

  test("is ignored by a button that took the first one's place, but not by one elsewhere", () => {
    const finish = jest.fn();
    render(<Button key="start" kind="tinted" label="Start" onPress={jest.fn()} />, {
      wrapper: View,
    });
    tap('Start');
    screen.rerender(<Button key="done" kind="tinted" label="Done" onPress={finish} />);
    tap('Done', 15);
    expect(finish).not.toHaveBeenCalled();
    tap('Done', 200);
    expect(finish).toHaveBeenCalledTimes(1);
  });
});

describe('closing a sheet', () => {
  function NoteSheet({ onClose }) {
    const [note, setNote] = useState('Saved');
    const [search, setSearch] = useState('');
    return (
      <Sheet title="Notes" onClose={onClose}>
        <Input label="Note" value={note} onChangeText={setNote} />
        <SearchInput label="Find" value={search} onChange={setSearch} />
      </Sheet>
    );
  }
  async function openAndType(field, ...texts) {
    const onClose = jest.fn();
    render(<NoteSheet onClose={onClose} />);
    await wait(500);
    texts.forEach((text) => fireEvent.changeText(screen.getByLabelText(field), text));
    return onClose;
  }
  const ways = {
    'its button': () => tap(en.common.close),
    Back: () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose'),
    'the backdrop': () =>
      act(() =>
        screen.UNSAFE_root.find(
          ({ type, props }) => type === View && props['aria-hidden'] && props.onResponderRelease,
        ).props.onResponderRelease({ nativeEvent: { pageX: 300, pageY: 5 } }),
      ),
  };

  test.each(Object.keys(ways))('by %s asks before it drops typed text', async (way) => {
    const onClose = await openAndType('Note', 'Order flour');
    ways[way]();
    tap(en.common.keepEditing);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Order flour');
    expect(onClose).not.toHaveBeenCalled();

    await wait(500);
    ways[way]();
    tap(en.common.discard);
    await wait(0);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['a search', 'Find', ['flour']],
    ['text that was put back', 'Note', ['Save', 'Saved']],
  ])('asks nothing about %s', async (_what, field, texts) => {
    const onClose = await openAndType(field, ...texts);
    tap(en.common.close);
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

test('choices give their role, name and state', () => {
  const onChange = jest.fn();
  const options = ['All', 'Open'].map((label) => ({ label, value: label }));
  render(
    <>
      <Chips label="Status" options={options} value="All" onChange={onChange} />
      <Checkbox label="Mop" value onChange={onChange} />
      <Toggle label="Remind" value={false} onChange={onChange} />
    </>,
  );
  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
  fireEvent.press(screen.getByRole('radio', { name: 'Open', checked: false }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Mop', checked: true }));
  fireEvent(screen.getByLabelText('Remind'), 'valueChange', true);
  expect(onChange.mock.calls).toEqual([['Open'], [false], [true]]);
});

test("a row's menu runs an action and closes, without opening the row", async () => {
  jest.spyOn(View.prototype, 'measureInWindow').mockImplementation((give) => give(0, 0, 44, 44));
  const [open, remove] = [jest.fn(), jest.fn()];
  const menu = <Menu label="More" items={[false, { label: 'Remove', onPress: remove }]} />;
  render(
    <Rows>
      <ListRow title="Sara" onPress={open} action={menu} />
    </Rows>,
  );
  tap('More');
  await wait(500);
  fireEvent.press(screen.getByRole('menuitem', { name: 'Remove' }));
  await wait(500);
  expect(remove).toHaveBeenCalledTimes(1);
  expect(open).not.toHaveBeenCalled();
  expect(screen.queryByRole('menuitem')).toBeNull();
});

describe('a table', () => {
  const rows = [10, null, 9, 100].map((hours, index) => ({ id: `p${index}`, hours }));
  const columns = [
    { key: 'id', title: 'Who', cell: ({ id }) => id },
    {
      key: 'hours',
      title: 'Hours',
      cell: ({ hours }) => hours,
      sortValue: ({ hours }) => hours,
      total: 119,
    },
  ];
  const order = () => screen.getAllByText(/^p\d$/).map(({ props }) => props.children);

  test('sorts up, down and back, with blanks last, and opens a row', () => {
    const onOpen = jest.fn();
    render(<Table label="Staff" columns={columns} rows={rows} onOpen={onOpen} />);
    screen.getByText('119');
    tap('Hours');
    expect(order()).toEqual(['p2', 'p0', 'p3', 'p1']);
    fireEvent.press(within(screen.getAllByRole('row')[0]).getByText('9'));
    expect(onOpen).toHaveBeenCalledWith(rows[2]);
    tap('Hours');
    expect(order()).toEqual(['p3', 'p0', 'p2', 'p1']);
    tap('Hours');
    expect(order()).toEqual(['p0', 'p1', 'p2', 'p3']);
  });

  test('loads every page once it is sorted', () => {
    function Paged() {
      const [count, setCount] = useState(1);
      const page = { hasMore: count < rows.length, loadMore: () => setCount(count + 1) };
      return <Table label="Staff" columns={columns} rows={rows.slice(0, count)} {...page} />;
    }
    render(<Paged />);
    expect(order()).toEqual(['p0']);
    tap('Hours');
    expect(order()).toEqual(['p2', 'p0', 'p3', 'p1']);
  });
});
