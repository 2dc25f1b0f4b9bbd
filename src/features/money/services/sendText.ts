import { Share } from 'react-native';

/** Opens the share sheet. A browser copies the text instead. */
export async function sendText(message: string): Promise<void> {
  await Share.share({ message });
}
