import AsyncStorage from '@react-native-async-storage/async-storage';
import { minuteMs } from '@ttpm/domain/calendar';
import { api } from '@/services/api/api';
import { deviceTimeZone } from '@/services/device/about';
import { describeError, i18n } from '@/services/language/i18n';
import { showToast } from '@/stores/toast';

/** What the server gives a new account. */
const defaultZone = 'Asia/Baghdad';

/** An account this young, and still in the default zone, was made on this device. */
const newAccountMs = 10 * minuteMs;

/**
 * Moves the account's zone when this device has travelled from it. A device that merely sits in
 * another zone, such as an office computer, asks once and otherwise changes nothing.
 */
export async function followDeviceZone(userId: string): Promise<void> {
  const key = `timeZone/${userId}`;
  const [device, lastSeen] = [deviceTimeZone(), await AsyncStorage.getItem(key)];
  if (device === lastSeen) return;

  const { timeZone: account, createdAt } = await api.call('GET /account');
  const adopt = () => api.call('PATCH /account', { timeZone: device });
  if (device !== account) {
    const isNewAccount =
      account === defaultZone && Date.now() - Date.parse(createdAt) < newAccountMs;
    if (lastSeen === account || (!lastSeen && isNewAccount)) await adopt();
    else {
      showToast(i18n.t('tasks:otherZone', { device, account }), {
        label: i18n.t('tasks:switchZone'),
        onPress: () => void adopt().catch((error) => showToast(describeError(error))),
      });
    }
  }
  await AsyncStorage.setItem(key, device);
}
