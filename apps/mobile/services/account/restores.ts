import AsyncStorage from '@react-native-async-storage/async-storage';
import { dayMs } from '@ttpm/domain/calendar';
import { api } from '@/services/api/api';
import { useConnection } from '@/stores/connection';

const toldKey = 'restoreTold';
/** Older news than this no longer explains anything that the user might miss. */
const worthTellingMs = 30 * dayMs;

/** A restore signs everybody out, so signing in is when to ask whether there was one. */
export async function tellOfRestore(): Promise<void> {
  const { restoredAt, backupAt } = await api.call('GET /restores/latest');
  if (!restoredAt || !backupAt || Date.now() - Date.parse(restoredAt) > worthTellingMs) return;
  if (restoredAt === (await AsyncStorage.getItem(toldKey))) return;
  useConnection.setState({ wentBackTo: backupAt });
  await AsyncStorage.setItem(toldKey, restoredAt);
}
