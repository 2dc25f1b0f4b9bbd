// Texts kept outside the database, for when it is lost, damaged or written over by mistake.
import { Directory, File, Paths } from 'expo-file-system';

const SHELVES = ['safety-copy', 'before-restore', 'raw-data'] as const;
export type Shelf = (typeof SHELVES)[number];

const DRAFT = 'unfinished';
const folder = (shelf: Shelf) => new Directory(Paths.document, shelf);

export const namesOn = async (shelf: Shelf) =>
  (folder(shelf).exists ? folder(shelf).list() : []).map(({ name }) => name).filter((name) => name !== DRAFT);

export const readFrom = (shelf: Shelf, name: string) => new File(folder(shelf), name).text();

/** Takes its name only once it is written whole. Moving onto a file deletes it first, so the name must be new. */
export async function putOn(shelf: Shelf, name: string, text: string) {
  const draft = new File(folder(shelf), DRAFT);
  draft.create({ intermediates: true, overwrite: true });
  draft.write(text);
  draft.rename(name);
}

export const removeFrom = async (shelf: Shelf, name: string) => new File(folder(shelf), name).delete();

export async function clearShelves() {
  for (const shelf of SHELVES) if (folder(shelf).exists) folder(shelf).delete();
}
