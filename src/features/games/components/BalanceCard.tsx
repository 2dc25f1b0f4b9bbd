import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { GameBalance } from '@/domain/balances';
import { gameTitle } from '@/domain/wording';
import { SportIcon } from '@/shared/components/game/SportIcon';
import { describeStanding } from '@/shared/components/game/standing';
import { StatusWord } from '@/shared/components/game/StatusWord';
import { FittedFigure } from '@/shared/components/ui/FittedFigure';
import { Meter } from '@/shared/components/ui/Meter';
import { Text } from '@/shared/components/ui/Text';
import { useColumnWidth } from '@/shared/hooks/useColumnWidth';
import { useMoney } from '@/shared/hooks/useMoney';
import { TONES } from '@/shared/styles/theme';

export function BalanceCard({ gameBalance, children }: { gameBalance: GameBalance; children: ReactNode }) {
  const money = useMoney();
  const room = useColumnWidth() - 34;
  const { game, due, paid, balance, over } = gameBalance;
  const { word, tone } = describeStanding(gameBalance);
  const notOwed = game.status === 'canceled' && due === 0;

  return (
    <View className="gap-4 rounded-3xl border border-lime/30 bg-card p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <StatusWord status={game.status} />
        <View className={`rounded-full px-3 py-1 ${TONES[tone].tint}`}>
          <Text variant="label" tone={tone}>
            {over > 0 ? `${word} by ${money(over)}` : word}
          </Text>
        </View>
      </View>
      <View className="items-center gap-1">
        <SportIcon sport={game.sport} size={28} />
        <Text variant="cardTitle" numberOfLines={3} className="mb-2 max-w-full text-center">
          {gameTitle(game)}
        </Text>
        <Text variant="capitals" tone="muted">
          Balance
        </Text>
        <FittedFigure
          testID="game-balance"
          text={notOwed ? word : money(balance)}
          size={36}
          room={room}
          tone={tone === 'muted' && !notOwed ? 'white' : tone}
        />
      </View>
      {due > 0 && (
        <View className="gap-2">
          <Meter share={paid / due} />
          <Text variant="caption" tone="muted" className="text-center">
            {money(paid)} received of {money(due)}
          </Text>
        </View>
      )}
      <View className="flex-row gap-2.5">{children}</View>
    </View>
  );
}
