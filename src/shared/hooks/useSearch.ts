import memoize from 'lodash/memoize';
import { useState } from 'react';
import { nameKey } from '@/domain/wording';

/** The items with every word. Where some have the words in a row, only those: "Field 3" is not Field 1 at 3:00. */
function matching<Item>(items: readonly Item[], search: string, keyOf: (item: Item) => string) {
  const phrase = nameKey(search);
  if (phrase === '') return items;
  const words = search.split(/[\s,]/).map(nameKey);
  const withWords = items.filter((item) => words.every((word) => keyOf(item).includes(word)));
  const withPhrase = withWords.filter((item) => keyOf(item).includes(phrase));
  return withPhrase.length > 0 ? withPhrase : withWords;
}

/** `textOf` runs once for each item, at the first search. */
export function useSearch<Item>(items: readonly Item[], textOf: (item: Item) => string) {
  const [search, setSearch] = useState('');
  const [keyOf] = useState(() => memoize((item: Item) => nameKey(textOf(item))));
  const searchField = {
    kind: 'search',
    label: 'Search',
    unlabelled: true,
    value: search,
    onChange: setSearch,
  } as const;
  return { found: matching(items, search, keyOf), searchField };
}
