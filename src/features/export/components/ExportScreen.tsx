import { useState } from 'react';
import { View } from 'react-native';
import { SelectField } from '@/shared/components/forms/SelectField';
import { Scroll } from '@/shared/components/layout/Scroll';
import { Screen } from '@/shared/components/layout/Screen';
import { Row } from '@/shared/components/ui/Row';
import { device } from '@/shared/config/device';
import { offerFile } from '@/shared/services/offerFile';
import { currentRecords, useRecords } from '@/state/recordsStore';
import { spreadsheetText } from '../utils/spreadsheetText';
import { TABLES, yearsIn, type TableName, type Year } from '../utils/tables';

const FILES: { name: TableName; holds: string }[] = [
  { name: 'games', holds: 'Fee, paid and balance, by game date' },
  { name: 'payments', holds: 'By the date paid' },
  { name: 'mileage', holds: 'Miles, rate and value' },
  { name: 'expenses', holds: 'Category and amount' },
];

const exportTable = (name: TableName, year: Year) =>
  offerFile(`officiating-${name}-${year}.csv`, 'text/csv', () =>
    spreadsheetText(TABLES[name](currentRecords(), year), device.decimalMark),
  );

export function ExportScreen() {
  const [year, setYear] = useState<Year>('all');
  const years = yearsIn(useRecords());
  return (
    <Screen title="Export CSV">
      <Scroll>
        <SelectField<Year>
          label="Period"
          options={['all', ...years]}
          nameOf={(option) => (option === 'all' ? 'All time' : String(option))}
          value={year}
          onChange={setYear}
        />
        <View className="gap-2">
          {FILES.map(({ name, holds }) => (
            <Row
              key={name}
              icon="share-outline"
              title={`Export ${name}`}
              details={[holds]}
              onPress={() => exportTable(name, year)}
            />
          ))}
        </View>
      </Scroll>
    </Screen>
  );
}
