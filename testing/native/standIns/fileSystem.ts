// The native halves of expo-file-system, expo-document-picker and expo-sharing, with their refusals.
import { promised } from './eventLoop';
import { dialogs, job, onAndroid, outcome } from './world';

const { files } = job.device;
const CACHE = 'file:///app/cache/';
const PROVIDER = 'content://com.android.externalstorage.documents';
const PICKED_FOLDER = `${PROVIDER}/tree/primary%3ADocuments`;

const urisUnder = (folder: string) => Object.keys(files).filter((uri) => uri.startsWith(folder));

function textAt(uri: string) {
  const text = files[uri];
  if (text === undefined) throw new Error(`No such file: ${uri}`);
  return text;
}

class FileSystemFile {
  constructor(public uri: string) {}
  validatePath() {}
  get exists() {
    return this.uri in files;
  }
  get size() {
    return this.exists ? this.bytesSync().length : null;
  }
  create({ overwrite = false } = {}) {
    if (this.uri.startsWith('content:')) throw new Error('File.create does not work with content:// URIs.');
    if (this.exists && !overwrite) throw new Error('The file already exists.');
    files[this.uri] = '';
  }
  write(text: string) {
    if (!this.exists) this.create();
    files[this.uri] = text;
  }
  text() {
    return promised(() => textAt(this.uri));
  }
  bytesSync() {
    return new TextEncoder().encode(textAt(this.uri));
  }
  bytes() {
    return promised(() => this.bytesSync());
  }
  rename(name: string) {
    const uri = this.uri.replace(/[^/]*$/, name);
    if (uri in files) throw new Error('The destination already exists.');
    files[uri] = textAt(this.uri);
    this.delete();
    this.uri = uri;
  }
  delete() {
    textAt(this.uri);
    delete files[this.uri];
  }
}

class FileSystemDirectory {
  uri: string;
  constructor(uri: string) {
    this.uri = uri.replace(/\/?$/, '/');
  }
  validatePath() {}
  get exists() {
    return urisUnder(this.uri).length > 0;
  }
  listAsRecords() {
    return urisUnder(this.uri).map((uri) => ({ uri, isDirectory: false }));
  }
  createFile(name: string) {
    const uri = `${this.uri}document/${encodeURIComponent(`primary:Documents/${name}`)}`;
    files[uri] = '';
    return new FileSystemFile(uri);
  }
  delete() {
    for (const uri of urisUnder(this.uri)) delete files[uri];
  }
}

function pickedUri(copied: boolean) {
  if (!onAndroid) return `${CACHE}DocumentPicker/picked`;
  return copied ? undefined : `${PROVIDER}/document/primary%3ADownload%2Fmy%20file`;
}

function getDocumentAsync({ copyToCacheDirectory }: { copyToCacheDirectory: boolean }) {
  return new Promise((answer) => {
    dialogs.file = (text) => {
      const readable = pickedUri(copyToCacheDirectory);
      if (readable) files[readable] = text;
      // Expo Go on Android puts its copy outside the folders that the app may read.
      const uri = readable ?? 'file:///expo-go/cache/DocumentPicker/picked';
      answer({ canceled: false, assets: [{ uri, name: 'my file' }] });
    };
  });
}

export const fileModules = {
  FileSystem: {
    FileSystemFile,
    FileSystemDirectory,
    FileSystemUploadTask: class {},
    FileSystemDownloadTask: class {},
    cacheDirectory: CACHE,
    documentDirectory: 'file:///app/documents/',
    pickDirectoryAsync: () => promised(() => new FileSystemDirectory(PICKED_FOLDER)),
  },
  ExpoDocumentPicker: { getDocumentAsync },
  ExpoSharing: { shareAsync: (uri: string) => promised(() => void outcome.shared.push(textAt(uri))) },
};
