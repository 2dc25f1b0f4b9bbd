import { useWindowDimensions, View } from 'react-native';
import { centsText } from '@/domain/numberText';
import { ADJUSTMENT_NAMES, gameTitle, joinWithDots } from '@/domain/wording';
import { Checkbox } from '@/shared/components/forms/Checkbox';
import { TextField } from '@/shared/components/forms/TextField';
import { Text } from '@/shared/components/ui/Text';
import { useMoney } from '@/shared/hooks/useMoney';
import type { Tone } from '@/shared/styles/theme';
import { formatDay, formatTime } from '@/shared/utils/formatDate';
import type { MoneyFormat } from '@/shared/utils/moneyFormat';
import type { ReceiptPlan } from '../utils/receiptPlan';

type Line = ReceiptPlan['lines'][number];

function outcomeOf({ after, ticked, unmarked, adjustment }: Line, money: MoneyFormat): [string, Tone] {
  if (after.over > 0) return [`${money(after.over)} over`, 'cyan'];
  if (!ticked && after.outstanding === 0 && after.balance > 0)
    return [unmarked ? 'Left as it is' : 'Not played yet', 'muted'];
  if (after.balance > 0) return [`${money(after.balance)} stays owed`, 'yellow'];
  return [
    adjustment ? `${ADJUSTMENT_NAMES[adjustment.kind]} ${money(adjustment.amount)}` : 'Paid in full',
    'green',
  ];
}

interface Props {
  line: Line;
  onToggle: () => void;
  onTypeShare: (text: string) => void;
}

export function ShareRow({ line, onToggle, onTypeShare }: Props) {
  const money = useMoney();
  const { fontScale } = useWindowDimensions();
  const { gameBalance, ticked, share, typed, error, unmarked, completes } = line;
  const { game, startMs, balance } = gameBalance;
  const title = gameTitle(game);
  const [outcome, tone] = outcomeOf(line, money);
  return (
    <View
      testID="game-row"
      className="flex-row flex-wrap items-center justify-end gap-3 rounded-xl bg-card p-3"
    >
      <View className="grow" style={{ flexBasis: 136 * fontScale }}>
        <Checkbox
          label={title}
          details={[
            joinWithDots(formatDay(startMs), formatTime(startMs)),
            `${money(balance)} due`,
            unmarked && (completes ? 'Still scheduled: saving completes it' : 'Still scheduled'),
          ]}
          value={ticked}
          onChange={onToggle}
        />
        <Text variant="label" tone={tone} className="ml-9">
          {outcome}
        </Text>
      </View>
      {ticked && (
        <View style={{ width: 112 * fontScale }}>
          <TextField
            unlabelled
            variant="number"
            label={`Share for ${title}`}
            value={typed ?? centsText(share)}
            error={error}
            onChange={onTypeShare}
          />
        </View>
      )}
    </View>
  );
}
