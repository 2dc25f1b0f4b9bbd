import { useWindowDimensions, View } from 'react-native';
import { centsText } from '@/domain/numberText';
import { joinWithDots, gameTitle } from '@/domain/wording';
import { TextField } from '@/shared/components/forms/TextField';
import { Checkbox } from '@/shared/components/forms/Checkbox';
import { Text } from '@/shared/components/ui/Text';
import { useMoney } from '@/shared/hooks/useMoney';
import { formatDay } from '@/shared/utils/formatDate';
import type { ReceiptPlan } from '../utils/receiptDraft';

interface Props {
  line: ReceiptPlan['lines'][number];
  onToggle: () => void;
  onTypeShare: (text: string) => void;
}

export function ShareRow({ line, onToggle, onTypeShare }: Props) {
  const money = useMoney();
  const { fontScale } = useWindowDimensions();
  const { gameBalance, share, typed, error, balance, over } = line;
  const title = gameTitle(gameBalance.game);
  const outcome =
    over > 0 ? `${money(over)} over` : balance > 0 ? `${money(balance)} stays owed` : 'Paid in full';
  return (
    <View
      testID="game-row"
      className="flex-row flex-wrap items-center justify-end gap-3 rounded-xl bg-card p-3"
    >
      <View className="grow" style={{ flexBasis: 136 * fontScale }}>
        <Checkbox
          label={title}
          details={[joinWithDots(formatDay(gameBalance.startMs), `${money(gameBalance.balance)} owed`)]}
          value={share !== undefined}
          onChange={onToggle}
        />
        <Text variant="label" tone={over > 0 ? 'cyan' : balance > 0 ? 'yellow' : 'green'} className="ml-9">
          {outcome}
        </Text>
      </View>
      {share !== undefined && (
        <View style={{ width: 112 * fontScale }}>
          <TextField
            unlabelled
            kind="number"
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
