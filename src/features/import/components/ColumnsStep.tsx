import { SelectField } from '@/shared/components/forms/SelectField';
import { Scroll } from '@/shared/components/layout/Scroll';
import { Screen } from '@/shared/components/layout/Screen';
import { Button } from '@/shared/components/ui/Button';
import type { Opened, OpenedCsv } from '../services/openFile';
import { COLUMN_ROLES, columnExample, columnName, columnPlaces, ROLE_NAMES } from '../utils/columnNames';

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
        {COLUMN_ROLES.map((role) => (
          <SelectField
            key={role}
            label={ROLE_NAMES[role]}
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
