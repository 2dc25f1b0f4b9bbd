import { useState } from 'react';
import { View } from 'react-native';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { useMoney } from '../../hooks/useMoney';
import type { Tone } from '../../styles/theme';
import { FittedFigure } from './FittedFigure';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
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
  const usualRoom = (useColumnWidth() - 12) / 2 - 32;
  // A browser's large text also widens the padding, which only a measurement shows.
  const [lostRoom, setLostRoom] = useState(0);
  const content = (
    <>
      <View className="absolute -right-2.5 -top-2.5 opacity-[0.08]">
        <Icon name={icon} size={80} tone="lime" />
      </View>
      <View className="mb-3 h-9 w-9 items-center justify-center rounded-[10px] bg-raised">
        <Icon name={icon} tone="lime" />
      </View>
      <Text variant="caption" tone="muted" className="mb-1 grow">
        {label}
      </Text>
      <View
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen further down the stack measures 0.
          if (layout.width > 0) setLostRoom(Math.max(0, Math.floor(usualRoom - layout.width)));
        }}
      >
        <FittedFigure text={money(cents)} size={30} room={usualRoom - lostRoom} tone={tone} testID={testID} />
      </View>
    </>
  );
  if (!onPress) return <View className={SURFACE}>{content}</View>;
  return (
    <Tappable role="button" onPress={onPress} className={`${SURFACE} active:bg-raised`}>
      {content}
    </Tappable>
  );
}
