import { setStringAsync } from 'expo-clipboard';
import { Platform, Share } from 'react-native';

export async function copyText(text) {
  if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
}

/** Resolves to false where there is no share sheet, as in many desktop browsers. Cancelling is silent. */
export async function shareText(text) {
  if (Platform.OS === 'web' && !navigator.share) return false;
  try {
    await Share.share({ message: text });
  } catch (error) {
    if (error.name !== 'AbortError') throw error;
  }
  return true;
}
