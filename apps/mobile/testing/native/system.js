// Stands in for the system beneath React Native: its share sheet, its links and Android's Back.
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, Modal, Platform, View } from 'react-native';

const mockShared = [];
let mockLaunchLink = null;

const mockOpenModals = () =>
  screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible !== false);

jest.mock('react-native/Libraries/Share/NativeShareModule', () => ({
  __esModule: true,
  default: {
    // Android takes no `url`, and never says whether anything was sent.
    async share({ message }) {
      mockShared.push({ message });
      return { action: 'sharedAction' };
    },
  },
}));
jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  __esModule: true,
  default: {
    showShareActionSheetWithOptions({ message }, _onFailure, onDone) {
      mockShared.push({ message, over: mockOpenModals().at(-1) });
      onDone(true, 'com.apple.UIKit.activity.Message');
    },
  },
}));

/** The message in the share sheet. On iOS, the sheet goes with the modal that it was opened over. */
export function sharedMessage() {
  const { message, over } = mockShared.at(-1) ?? {};
  return over && !mockOpenModals().includes(over) ? undefined : message;
}

// The router asks Expo on iOS, and React Native on Android.
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: () => mockLaunchLink,
}));
Linking.getInitialURL.mockImplementation(async () => mockLaunchLink);
Linking.addEventListener.mockImplementation((type, listener) =>
  DeviceEventEmitter.addListener(type, listener),
);

/** The link that the app is next started by, or none for its icon. */
export const setLaunchLink = (link = null) => void (mockLaunchLink = link);

/** A link that is tapped while the app runs. */
export const followLink = (url) => DeviceEventEmitter.emit('url', { url });

/** Android gives Back to the topmost modal alone, and to the app's listeners when there is none. */
export function pressBack() {
  if (Platform.OS !== 'android') throw new Error('Only Android has a Back button.');
  const modal = mockOpenModals().at(-1);
  act(
    () =>
      void (modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress')),
  );
}

// A menu opens only once it has measured its button, which Jest's views never answer.
View.prototype.measureInWindow.mockImplementation((answer) => answer(0, 0, 44, 44));
