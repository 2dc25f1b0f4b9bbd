import { ChipField } from '@/shared/components/forms/ChipField';
import { Row } from '@/shared/components/ui/Row';
import type { Opened, OpenedCsv } from '../services/openFile';
import { COLUMN_ROLES, columnName } from '../utils/columnNames';

const ORDERS = ['Month first', 'Day first'] as const;

interface Props {
  csv: OpenedCsv;
  onRemapped: (opened: Opened) => void;
  onColumns: () => void;
}

export function TableOptions({ csv, onRemapped, onColumns }: Props) {
  const { columns, dayFirst } = csv.mapping;
  const used = COLUMN_ROLES.flatMap((role) => columns[role] ?? []).map((index) =>
    columnName(csv.table, index),
  );
  return (
    <>
      {csv.dateOrderUnclear && (
        <ChipField
          label="Date order"
          options={ORDERS}
          nameOf={String}
          value={dayFirst ? 'Day first' : 'Month first'}
          onChange={(order) => onRemapped(csv.remap({ dayFirst: order === 'Day first' }))}
        />
      )}
      <Row icon="grid-outline" title="Change columns" details={[used.join(', ')]} onPress={onColumns} />
    </>
  );
}
