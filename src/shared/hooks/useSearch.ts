import { useDeferredValue, useState } from 'react';
import { remembered } from '@/domain/remembered';
import { withEveryWord, wordKeysOf } from '@/domain/search';
import { nameKey } from '@/domain/wording';
import type { TextFieldProps } from '../components/forms/TextField';

const ROWS_ABOVE_KEYBOARD = 8;

/** Where some items have the words in a row, only those: "Field 3" is not Field 1 at 3:00. */
function matching<Item>(items: readonly Item[], search: string, keyOf: (item: Item) => string) {
  const words = wordKeysOf(search);
  const withWords = withEveryWord([...items], words, keyOf);
  const withPhrase = words.length > 1 ? withEveryWord(withWords, [nameKey(search)], keyOf) : [];
  return withPhrase.length > 0 ? withPhrase : withWords;
}

/** `searchKeyOf` gives an item's text as `nameKey` spells it. It runs once for each item, as the keyboard rises. */
export function useSearch<Item>(items: readonly Item[], searchKeyOf: (item: Item) => string) {
  const [search, setSearch] = useState('');
  const [keyOf] = useState(() => remembered(searchKeyOf));
  const searchField: TextFieldProps = {
    variant: 'search',
    label: 'Search',
    unlabelled: true,
    value: search,
    onChange: setSearch,
    onFocus: () => items.forEach(keyOf),
  };
  const found = matching(items, search, keyOf);
  // A list fills all its rows at once when its items change, those off the screen too. Cut short for the
  // keystroke, it grows back a few rows at a time.
  const caughtUp = useDeferredValue(search) === search;
  return { found: caughtUp ? found : found.slice(0, ROWS_ABOVE_KEYBOARD), searchField };
}
