import { ActivityIndicator, View } from 'react-native';
import type { Feed } from '@/domain/records';
import { EmptyLine } from '@/shared/components/feedback/EmptyLine';
import { List } from '@/shared/components/layout/List';
import { Screen } from '@/shared/components/layout/Screen';
import { Button } from '@/shared/components/ui/Button';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { Text } from '@/shared/components/ui/Text';
import { colors } from '@/shared/styles/theme';
import { deleteEntry } from '@/state/actions/entries';
import { saveFeed } from '@/state/actions/imports';
import { useRecords } from '@/state/recordsStore';
import { useFeedRefresh } from '../hooks/useFeedRefresh';
import type { Opened } from '../services/openFile';
import { AddFeedCard, type SportChoice } from './AddFeedCard';
import { ChooseFileCard } from './ChooseFileCard';
import { FeedCard } from './FeedCard';

interface Props {
  sport: SportChoice;
  onOpened: (opened: Opened) => void;
}

export function SourceStep({ sport, onOpened }: Props) {
  const feeds = useRecords((records) => records.feeds);
  const { fetching, start, stop } = useFeedRefresh();

  const refresh = (feed: Feed) =>
    start({
      feed,
      onRead(reading) {
        sport.onChange(feed.sport);
        onOpened({ source: 'feed', reading });
      },
    });

  const progress = fetching && (
    <View className="flex-1 flex-row items-center gap-3">
      <ActivityIndicator aria-label="Fetching" color={colors.lime} />
      <Text className="flex-1 tabular-nums">
        Fetching the feed…{fetching.bytes > 0 && ` ${Math.ceil(fetching.bytes / 1024)} KB`}
      </Text>
      <Button kind="link" label="Stop" onPress={stop} />
    </View>
  );

  return (
    <Screen title="Import" subtitle="You see every game before it is added" footer={progress}>
      <List
        items={feeds}
        keyOf={({ id }) => id}
        header={
          <>
            <ChooseFileCard onOpened={onOpened} />
            <AddFeedCard
              sport={sport}
              busy={!!fetching}
              onAdd={(url) => refresh(saveFeed(url, sport.value))}
            />
            <SectionHeading title="Saved feeds" />
          </>
        }
        empty={<EmptyLine text="Add a feed above, then refresh it here when your schedule changes." />}
        renderRow={(feed) => (
          <FeedCard
            feed={feed}
            fetching={fetching?.feedId === feed.id}
            onRefresh={() => refresh(feed)}
            onRemove={() => deleteEntry('feeds', feed.id)}
          />
        )}
      />
    </Screen>
  );
}
