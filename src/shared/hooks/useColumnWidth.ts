import { useWindowDimensions } from 'react-native';
import { COLUMN_WIDTH } from '../styles/theme';

const GUTTERS = 32;

/** The width of a screen's content, between its gutters. */
export const useColumnWidth = () => Math.min(useWindowDimensions().width, COLUMN_WIDTH) - GUTTERS;
