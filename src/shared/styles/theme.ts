import tokens from './tokens.json';

export const colors = tokens.colors;

/** The widest the app gets; on a desktop it is a centred column. */
export const COLUMN_WIDTH = 480;

// Tailwind finds classes by reading the source, so each is spelled out.
export const TONES = {
  white: { text: 'text-white', fill: 'bg-white', tint: 'bg-white/10' },
  muted: { text: 'text-muted', fill: 'bg-muted', tint: 'bg-muted/10' },
  faint: { text: 'text-faint', fill: 'bg-faint', tint: 'bg-faint/10' },
  page: { text: 'text-page', fill: 'bg-page', tint: 'bg-page/10' },
  lime: { text: 'text-lime', fill: 'bg-lime', tint: 'bg-lime/10' },
  cyan: { text: 'text-cyan', fill: 'bg-cyan', tint: 'bg-cyan/10' },
  blue: { text: 'text-blue', fill: 'bg-blue', tint: 'bg-blue/10' },
  green: { text: 'text-green', fill: 'bg-green', tint: 'bg-green/10' },
  yellow: { text: 'text-yellow', fill: 'bg-yellow', tint: 'bg-yellow/10' },
  red: { text: 'text-red', fill: 'bg-red', tint: 'bg-alarm/10' },
} as const;

export type Tone = keyof typeof TONES;
