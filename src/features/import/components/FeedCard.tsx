import { View } from 'react-native';
import type { Feed } from '@/domain/records';
import { sportOf } from '@/domain/sports';
import { Button } from '@/shared/components/ui/Button';
import { Captions } from '@/shared/components/ui/Captions';
import { Card } from '@/shared/components/ui/Card';
import { IconButton } from '@/shared/components/ui/IconButton';
import { Text } from '@/shared/components/ui/Text';
import { feedHost } from '../utils/feedAddress';
import { dayAndTime } from '../utils/lineWording';

interface Props {
  feed: Feed;
  fetching: boolean;
  onRefresh: () => void;
  onRemove: () => void;
}

export function FeedCard({ feed, fetching, onRefresh, onRemove }: Props) {
  const { url, sport, lastFetchedAt, lastError } = feed;
  const host = feedHost(url);
  const fetched = lastFetchedAt ? `Last fetched ${dayAndTime(lastFetchedAt)}` : 'Not fetched yet';
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="rowTitle">{host}</Text>
          <Captions lines={[sportOf(sport).name, fetched]} />
        </View>
        <IconButton label={`Remove ${host}`} icon="trash-outline" disabled={fetching} onPress={onRemove} />
      </View>
      {!!lastError && (
        <Text variant="label" tone="red">
          Last error: {lastError}
        </Text>
      )}
      <Button
        variant="secondary"
        icon="refresh"
        label={lastError ? 'Retry refresh' : 'Refresh'}
        busy={fetching}
        onPress={onRefresh}
      />
    </Card>
  );
}
