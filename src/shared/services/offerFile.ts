import { Alert, Platform } from 'react-native';
import { showToast } from '../components/feedback/toastStore';
import { saveToFolder, shareTextFile } from './files';

type Way = 'share' | 'save' | 'cancel';

/** Android's share sheet, unlike that of iOS, has no way to save a file. */
const askWay = (name: string) =>
  new Promise<Way>((answer) =>
    Alert.alert(
      'Save or share',
      name,
      [
        { text: 'Cancel', style: 'cancel', onPress: () => answer('cancel') },
        { text: 'Share', onPress: () => answer('share') },
        { text: 'Save to a folder', onPress: () => answer('save') },
      ],
      { cancelable: true, onDismiss: () => answer('cancel') },
    ),
  );

/** Hands the user a file: the share sheet on iOS, that or a folder on Android, a download on web. */
export async function offerFile(name: string, mimeType: string, makeText: () => string | Promise<string>) {
  const way = Platform.OS === 'android' ? await askWay(name) : 'share';
  if (way === 'cancel') return;
  try {
    const text = await makeText();
    if (way === 'share') await shareTextFile(name, mimeType, text);
    else if (await saveToFolder(name, mimeType, text)) showToast(`Saved ${name}.`);
  } catch {
    showToast(
      way === 'save'
        ? `Could not save ${name}. Check the free space on this device, or choose another folder.`
        : `Could not make ${name}. Check the free space on this device and try again.`,
    );
  }
}
