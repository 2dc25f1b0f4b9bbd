import type * as phone from './files';

const DOWNLOAD_START_MS = 60_000;

export const openPicked: typeof phone.openPicked = ({ file }) => {
  if (!file) throw new Error('The browser gave no file.');
  return file;
};

export const shareTextFile: typeof phone.shareTextFile = async (name, mimeType, text) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
};

export const saveToFolder: typeof phone.saveToFolder = (...file) => shareTextFile(...file).then(() => true);

// The browser keeps no copies.
export const clearCachedFiles: typeof phone.clearCachedFiles = () => undefined;
