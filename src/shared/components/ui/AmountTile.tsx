import { Pressable, View } from 'react-native';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { useMoney } from '../../hooks/useMoney';
import type { Tone } from '../../styles/theme';
import { FittedFigure } from './FittedFigure';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  cents: number;
  icon: IconName;
  tone?: Tone;
  testID?: string;
  onPress?: () => void;
}

const SURFACE = 'flex-1 overflow-hidden rounded-xl bg-card p-4';

/** Two to a row, 12 apart. */
export function AmountTile({ label, cents, icon, tone, testID, onPress }: Props) {
  const money = useMoney();
  const room = (useColumnWidth() - 12) / 2 - 32;
  const content = (
    <>
      <View className="absolute -bottom-2.5 -right-2.5 opacity-[0.08]">
        <Icon name={icon} size={80} tone="lime" />
      </View>
      <View className="mb-3 h-9 w-9 items-center justify-center rounded-[10px] bg-raised">
        <Icon name={icon} tone="lime" />
      </View>
      <Text variant="caption" tone="muted" className="mb-1 grow">
        {label}
      </Text>
      <FittedFigure text={money(cents)} size={30} room={room} tone={tone} testID={testID} />
    </>
  );
  if (!onPress) return <View className={SURFACE}>{content}</View>;
  return (
    <Pressable role="button" onPress={() => onPress()} className={`${SURFACE} active:bg-raised`}>
      {content}
    </Pressable>
  );
}
