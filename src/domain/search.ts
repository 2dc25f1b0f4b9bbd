import { nameKey } from './wording';

export const wordKeysOf = (search: string) => search.split(/[\s,]/).map(nameKey).filter(Boolean);

export const withEveryWord = <Item>(items: Item[], words: string[], keyOf: (item: Item) => string) =>
  words.reduce((found, word) => found.filter((item) => keyOf(item).includes(word)), items);
