import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from 'react-native';
import { TONES, type Tone } from '../../styles/theme';

const VARIANTS = {
  pageTitle: 'font-w700 text-24',
  sheetTitle: 'font-w700 text-22',
  heading: 'font-w600 text-18',
  cardTitle: 'font-w600 text-16',
  rowTitle: 'font-w500 text-15',
  strong: 'font-w700 text-14',
  body: 'font-w400 text-14',
  label: 'font-w500 text-13',
  caption: 'font-w400 text-12',
  capitals: 'font-w700 text-12 uppercase tracking-[1px]',
  figure: 'font-w700',
};

// As a style, since NativeWind drops Tailwind's class for it on a phone.
const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** Digits of equal width, for money. */
  tabular?: boolean;
}

export function Text({ variant = 'body', tone = 'white', tabular, className = '', style, ...props }: Props) {
  return (
    <NativeText
      className={`${VARIANTS[variant]} ${TONES[tone].text} ${className}`}
      // Never an array: on web NativeWind pushes the classes into it, and a memoized one keeps old colours.
      style={StyleSheet.flatten([tabular && TABULAR, style])}
      {...props}
    />
  );
}
