import { View } from 'react-native';
import type { SportCode } from '@/domain/records';
import { joinWithDots, gameTitle } from '@/domain/wording';
import { Checkbox } from '@/shared/components/forms/Checkbox';
import { Text } from '@/shared/components/ui/Text';
import { dayAndTime, reasonOf } from '../utils/lineWording';
import type { PreviewLine } from '../utils/preview';

interface Props {
  line: PreviewLine;
  sport: SportCode;
  ticked: boolean;
  onTick: (ticked: boolean) => void;
}

export function PreviewRow({ line, sport, ticked, onTick }: Props) {
  const { row, standing } = line;
  const title = gameTitle({ ...row, sport });
  const reason = reasonOf(line);
  const unreadable = standing === 'unreadable';
  return (
    <View testID="import-row" className="gap-1 rounded-xl bg-card p-3">
      <Checkbox
        label={title}
        details={[
          !!row.startAt && dayAndTime(row.startAt),
          joinWithDots(row.assignmentLevel !== title && row.assignmentLevel, row.location),
          joinWithDots(...row.remarks),
        ]}
        value={ticked}
        disabled={unreadable}
        onChange={onTick}
      />
      {!!reason && (
        <Text
          variant="label"
          tone={unreadable ? 'red' : standing === 'changed' ? 'cyan' : 'yellow'}
          className="ml-9"
        >
          {reason}
        </Text>
      )}
    </View>
  );
}
