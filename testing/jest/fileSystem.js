// The part of expo-file-system that the app uses, in memory.
import { Buffer } from 'node:buffer';

export const disk = new Map();
export const Paths = { document: 'document', cache: 'cache' };

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }
}

export class File extends Entry {
  get size() {
    return disk.get(this.uri).length;
  }

  create() {
    this.write('');
  }

  write(content) {
    disk.set(this.uri, Buffer.from(content));
  }

  async text() {
    return disk.get(this.uri).toString();
  }

  async arrayBuffer() {
    return Uint8Array.from(disk.get(this.uri)).buffer;
  }

  rename(name) {
    const uri = this.uri.slice(0, -this.name.length) + name;
    if (disk.has(uri)) throw new Error('The destination already exists.');
    disk.set(uri, disk.get(this.uri));
    this.delete();
    this.uri = uri;
  }

  delete() {
    disk.delete(this.uri);
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = async () => new Directory('picked');

  createFile(name) {
    return new File(this, name);
  }

  get exists() {
    return this.list().length > 0;
  }

  list() {
    return [...disk.keys()].filter((uri) => uri.startsWith(`${this.uri}/`)).map((uri) => new File(uri));
  }

  delete() {
    this.list().forEach((file) => file.delete());
  }
}
