// A browser needs no gesture root, and the library would add 950 KB.
export { Fragment as GestureRoot } from 'react';
