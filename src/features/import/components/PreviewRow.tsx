import { View } from 'react-native';
import type { SportCode } from '@/domain/records';
import { sportOf } from '@/domain/sports';
import { joinWithDots, gameTitle } from '@/domain/wording';
import { Checkbox } from '@/shared/components/forms/Checkbox';
import { Button } from '@/shared/components/ui/Button';
import { Text } from '@/shared/components/ui/Text';
import { useMoney } from '@/shared/hooks/useMoney';
import { dayAndTime, differences, moneyLine, reasonOf } from '../utils/lineWording';
import type { Choice, Tick } from '../utils/plan';
import type { PreviewLine } from '../utils/preview';

interface Props {
  line: PreviewLine;
  sport: SportCode;
  choice: Choice;
  onTick: (tick: Tick) => void;
}

export function PreviewRow({ line, sport, choice, onTick }: Props) {
  const money = useMoney();
  const { row, standing, stored, update } = line;
  const title = gameTitle({ ...row, sport: row.sport ?? sport });
  const addsAnother = !!stored && choice === 'add';
  const reason = addsAnother && update ? 'Adds another game' : reasonOf(line);
  const unreadable = standing === 'unreadable';
  const changes = stored && update && !addsAnother ? differences(stored, update, money) : [];
  return (
    <View testID="import-row" className="gap-1 rounded-xl bg-card p-3">
      <Checkbox
        label={title}
        details={[
          !!row.startAt && dayAndTime(row.startAt),
          joinWithDots(
            row.sport && sportOf(row.sport).name,
            row.assignmentLevel !== title && row.assignmentLevel,
            row.location,
          ),
          row.money && moneyLine(row.money, money),
          joinWithDots(...row.remarks),
        ]}
        value={choice !== 'skip'}
        disabled={unreadable}
        onChange={(ticked) => onTick(ticked ? 'take' : 'skip')}
      />
      {!!reason && (
        <View className="ml-9 items-start gap-1">
          <Text variant="label" tone={unreadable ? 'red' : standing === 'changed' ? 'cyan' : 'yellow'}>
            {reason}
          </Text>
          {changes.map((change, index) => (
            <Text key={index} variant="caption">
              {change}
            </Text>
          ))}
          {standing === 'doubtful' && !addsAnother && (
            <Button variant="link" label="Add as another game" onPress={() => onTick('add')} />
          )}
        </View>
      )}
    </View>
  );
}
