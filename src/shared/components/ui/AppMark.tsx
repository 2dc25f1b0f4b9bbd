import { View } from 'react-native';
import { WHISTLE } from '../../styles/drawings';
import { colors } from '../../styles/theme';
import { Outline } from './Outline';

export function AppMark() {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-full bg-lime">
      <Outline path={WHISTLE} size={26} color={colors.page} />
    </View>
  );
}
