import { ActivityIndicator, View } from 'react-native';
import { EmptyLine } from '@/shared/components/feedback/EmptyLine';
import { List } from '@/shared/components/layout/List';
import { Screen } from '@/shared/components/layout/Screen';
import { Button } from '@/shared/components/ui/Button';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Text } from '@/shared/components/ui/Text';
import { colors } from '@/shared/styles/theme';
import { deleteEntry } from '@/state/actions/entries';
import { useRecords } from '@/state/recordsStore';
import { useFeedRefresh } from '../hooks/useFeedRefresh';
import type { Opened } from '../services/openFile';
import { AddFeedCard, type SportChoice } from './AddFeedCard';
import { ChooseFileCard } from './ChooseFileCard';
import { FeeOfferCard } from './FeeOfferCard';
import { FeedCard } from './FeedCard';

interface Props {
  sport: SportChoice;
  /** The games that the last import added. */
  addedIds: string[];
  onOpened: (opened: Opened) => void;
}

export function SourceStep({ sport, addedIds, onOpened }: Props) {
  const feeds = useRecords((records) => records.feeds);
  const { fetching, failure, start, stop } = useFeedRefresh(onOpened);

  const progress = fetching && (
    <View className="flex-1 flex-row items-center gap-3">
      <ActivityIndicator aria-label="Fetching" color={colors.lime} />
      <Text className="flex-1 tabular-nums">
        Fetching the feed…{fetching.bytes > 0 && ` ${Math.ceil(fetching.bytes / 1024)} KB`}
      </Text>
      <Button variant="link" label="Stop" onPress={stop} />
    </View>
  );

  return (
    <Screen title="Import" subtitle="You see every game before it is added" footer={progress}>
      <List
        items={feeds}
        keyOf={({ id }) => id}
        header={
          <>
            <FeeOfferCard gameIds={addedIds} />
            <ChooseFileCard onOpened={onOpened} />
            <AddFeedCard
              sport={sport}
              busy={!!fetching}
              failure={failure}
              onAdd={(url) => start({ url, sport: sport.value })}
            />
            <SectionHeading title="Saved feeds" />
          </>
        }
        empty={<EmptyLine text="Add a feed above, then refresh it here when your schedule changes." />}
        renderRow={(feed) => (
          <FeedCard
            feed={feed}
            fetching={fetching?.url === feed.url}
            onRefresh={() => start(feed)}
            onRemove={() => deleteEntry('feeds', feed.id)}
          />
        )}
      />
    </Screen>
  );
}
