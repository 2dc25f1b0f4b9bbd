import { Text } from './Text';

export type Lines = (string | false | undefined)[];

/** A row's title with captions under it; empty ones are left out. */
export function TitledLines({ title, details = [] }: { title: string; details?: Lines }) {
  return (
    <>
      <Text variant="rowTitle">{title}</Text>
      {details.filter(Boolean).map((line, place) => (
        <Text key={place} variant="caption" tone="muted" className="mt-0.5">
          {line}
        </Text>
      ))}
    </>
  );
}
