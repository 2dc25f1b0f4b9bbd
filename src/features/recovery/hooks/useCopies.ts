import { useEffect, useState } from 'react';
import { copiesOn, type Copy } from '@/state/persistence/copies';
import type { Shelf } from '@/state/persistence/shelf';

/** Newest first. A shelf that cannot be read offers none. */
export function useCopies(shelf: Shelf): Copy[] {
  const [copies, setCopies] = useState<Copy[]>([]);
  useEffect(() => void copiesOn(shelf).then(setCopies, () => undefined), [shelf]);
  return copies;
}
