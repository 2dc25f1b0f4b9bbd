import { Text } from './Text';

export type Lines = (string | false | undefined)[];

/** The lines under a row's title; empty ones are left out. */
export function Captions({ lines = [] }: { lines?: Lines }) {
  return lines.filter(Boolean).map((line, index) => (
    <Text key={index} variant="caption" tone="muted" className="mt-0.5">
      {line}
    </Text>
  ));
}
