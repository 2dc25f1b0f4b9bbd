import { showToast } from '@/shared/components/feedback/toastStore';
import type * as phone from './sendText';

export const sendText: typeof phone.sendText = async (message) => {
  await navigator.clipboard.writeText(message);
  showToast('Copied. Paste it into a message.');
};
