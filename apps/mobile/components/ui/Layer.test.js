import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform, Text, View } from 'react-native';
import { Layer } from './Layer';

const layer = (label, inner, onClose) => (
  <Layer key={label} label={label} onClose={onClose}>
    <Text>{label}</Text>
    {inner}
  </Layer>
);

test("the system's back closes a layer", async () => {
  const onClose = jest.fn();
  render(layer('Form', null, onClose));
  fireEvent(await screen.findByText('Form'), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('on iOS, a layer puts away the keyboard that it would otherwise lie behind', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  render(layer('Form', layer('Picker')));
  await screen.findByText('Picker');
  expect(dismiss).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 2 : 0);
});

test('a layer opens from another, and on iOS without a second modal', async () => {
  render(layer('Form', layer('Discard?')));
  await screen.findByText('Discard?');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
});

test('a layer that replaces another waits for it to leave, on iOS alone', async () => {
  render(<View>{layer('Menu')}</View>);
  await screen.findByText('Menu');
  screen.rerender(<View>{layer('Form')}</View>);
  expect(screen.queryAllByText('Form')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  await screen.findByText('Form');
});
