import type { ReactNode } from 'react';
import { Notice } from '@/shared/components/feedback/Notice';
import { Checkbox } from '@/shared/components/forms/Checkbox';
import { ChipField } from '@/shared/components/forms/ChipField';
import { Card } from '@/shared/components/ui/Card';
import { Row } from '@/shared/components/ui/Row';
import type { Opened, OpenedCsv } from '../services/openFile';
import { columnName } from '../utils/columnNames';
import { shortList } from '../utils/lineWording';

const ORDER_NAMES = { monthFirst: 'Month first', dayFirst: 'Day first', yearFirst: 'Year first' };
const HALVES = ['Morning', 'Evening'] as const;

interface Props {
  csv: OpenedCsv;
  /** Shown under the switch while it is on. */
  totals: ReactNode;
  onRemapped: (opened: Opened) => void;
  onColumns: () => void;
}

export function TableOptions({ csv, totals, onRemapped, onColumns }: Props) {
  const { table, roles } = csv;
  const { columns, evening, withMoney = false } = csv.mapping;
  const { dateOrder, halfOfDayUnclear, skipped } = csv.reading;
  const used = new Set(Object.values(columns));
  const unread = table.headers.filter((header, index) => header && !used.has(index));
  const moneyColumns = roles.flatMap(({ role, money }) => (money ? (columns[role] ?? []) : []));
  return (
    <>
      {dateOrder && (
        <ChipField
          label="Date order"
          options={dateOrder.choices}
          nameOf={(order) => ORDER_NAMES[order]}
          value={dateOrder.taken}
          onChange={(order) => onRemapped(csv.remap({ order }))}
        />
      )}
      {halfOfDayUnclear && (
        <ChipField
          label="7:00 to 11:59"
          options={HALVES}
          nameOf={String}
          value={evening ? 'Evening' : 'Morning'}
          onChange={(half) => onRemapped(csv.remap({ evening: half === 'Evening' }))}
        />
      )}
      {(moneyColumns.length > 0 || withMoney) && (
        <Card>
          <Checkbox
            label="Bring in fees and payments"
            details={[
              `This file has ${moneyColumns.map((index) => columnName(table, index)).join(', ') || 'none'}`,
            ]}
            value={withMoney}
            onChange={(on) => onRemapped(csv.remap({ withMoney: on }))}
          />
          {withMoney && totals}
        </Card>
      )}
      <Row
        icon="grid-outline"
        title="Change columns"
        details={[unread.length > 0 && `Not read: ${shortList(unread.map((header) => header.slice(0, 30)))}`]}
        onPress={onColumns}
      />
      {skipped.length > 0 && <Notice message={`Left out as a title or total: ${shortList(skipped)}`} />}
    </>
  );
}
