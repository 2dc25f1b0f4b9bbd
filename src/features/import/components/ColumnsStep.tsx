import { SelectField } from '@/shared/components/forms/SelectField';
import { Scroll } from '@/shared/components/layout/Scroll';
import { Screen } from '@/shared/components/layout/Screen';
import { Button } from '@/shared/components/ui/Button';
import type { Opened, OpenedCsv } from '../services/openFile';
import { columnExample, columnName, columnPlaces, lineExample } from '../utils/columnNames';

interface Props {
  csv: OpenedCsv;
  onRemapped: (opened: Opened) => void;
  onDone: () => void;
}

export function ColumnsStep({ csv, onRemapped, onDone }: Props) {
  const { table } = csv;
  const { columns } = csv.mapping;
  const options = [null, ...columnPlaces(table)];
  const exampleOf = (index: number | null) => (index === null ? '' : columnExample(table, index));
  return (
    <Screen
      title="Columns"
      subtitle="Which column of the file holds what"
      footer={<Button grow label="Show preview" onPress={onDone} />}
    >
      <Scroll>
        <SelectField
          label="Header row"
          hint={lineExample(table, table.headerAt)}
          options={Array.from({ length: csv.headerChoices + 1 }, (_, index) => index - 1)}
          nameOf={(index) => (index < 0 ? 'None' : `Row ${index + 1}`)}
          detailOf={(index) => lineExample(table, index)}
          value={table.headerAt}
          onChange={(index) => index !== table.headerAt && onRemapped(csv.withHeaderAt(index))}
        />
        {csv.roles.map(({ role, label }) => (
          <SelectField
            key={role}
            label={label}
            hint={exampleOf(columns[role] ?? null)}
            options={options}
            nameOf={(index) => (index === null ? 'None' : columnName(table, index))}
            detailOf={exampleOf}
            value={columns[role] ?? null}
            onChange={(index) =>
              onRemapped(csv.remap({ columns: { ...columns, [role]: index ?? undefined } }))
            }
          />
        ))}
      </Scroll>
    </Screen>
  );
}
