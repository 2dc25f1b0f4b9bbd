import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { gapsIn, type Gap } from '@/domain/agenda';
import { joinWithDots, gameTitle } from '@/domain/wording';
import { EmptyState } from '@/shared/components/feedback/EmptyState';
import { List } from '@/shared/components/layout/List';
import { Screen } from '@/shared/components/layout/Screen';
import { Row } from '@/shared/components/ui/Row';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { formatDay } from '@/shared/utils/formatDate';
import { useBalances } from '@/state/balances';
import { useToday } from '@/state/today';

const TITLE = 'Needs attention';
const SHOWN_ON_HOME = 3;

const useGaps = () => gapsIn(useBalances(), useToday());

function GapRow({ gap: { gameBalance, missing } }: { gap: Gap }) {
  const navigation = useNavigation();
  return (
    <Row
      testID="game-row"
      icon="alert-outline"
      tone="yellow"
      title={gameTitle(gameBalance.game)}
      details={[joinWithDots(`Needs a ${missing}`, formatDay(gameBalance.startMs))]}
      onPress={() => navigation.navigate('GameDetail', { gameId: gameBalance.game.id })}
    />
  );
}

export function AttentionSection() {
  const navigation = useNavigation();
  const gaps = useGaps();
  if (gaps.length === 0) return null;
  const seeAll = { label: `See all ${gaps.length}`, onPress: () => navigation.navigate('NeedsAttention') };
  return (
    <View className="gap-2 pb-3">
      <SectionHeading title={TITLE} link={gaps.length > SHOWN_ON_HOME ? seeAll : undefined} />
      {gaps.slice(0, SHOWN_ON_HOME).map((gap) => (
        <GapRow key={gap.gameBalance.game.id} gap={gap} />
      ))}
    </View>
  );
}

export function NeedsAttentionScreen() {
  const gaps = useGaps();
  return (
    <Screen title={TITLE}>
      <List
        items={gaps}
        keyOf={({ gameBalance }) => gameBalance.game.id}
        renderRow={(gap) => <GapRow gap={gap} />}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            title="All caught up"
            advice="Every past game has a status and a fee."
          />
        }
      />
    </Screen>
  );
}
