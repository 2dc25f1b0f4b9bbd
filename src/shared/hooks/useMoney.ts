import { createContext, useContext } from 'react';
import { centsText } from '@/domain/numberText';
import type { MoneyFormat } from '../utils/moneyFormat';

export const MoneyContext = createContext<MoneyFormat>(centsText);

/** Writes cents in the currency from Settings. */
export const useMoney = () => useContext(MoneyContext);
