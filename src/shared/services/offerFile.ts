import { showToast } from '../components/feedback/toastStore';
import { shareTextFile } from './files';

/** Hands the user a file: the share sheet on a phone, a download on web. */
export async function offerFile(name: string, mimeType: string, makeText: () => string | Promise<string>) {
  try {
    await shareTextFile(name, mimeType, await makeText());
  } catch {
    showToast(`Could not make ${name}. Check the free space on this device and try again.`);
  }
}
