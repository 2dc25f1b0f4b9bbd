import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLessMotion } from '../../hooks/useLessMotion';
import { colors, COLUMN_WIDTH, type Tone } from '../../styles/theme';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { IconDisc } from '../ui/IconDisc';
import { useGuardedTap } from '../ui/tapGuard';
import { Text } from '../ui/Text';
import { AskingHandle, DraftQuestion } from './DraftQuestion';
import type { SheetControl } from './useSheet';

const HANDLE_AND_BORDER = 26;

interface Props {
  control: SheetControl;
  title: string;
  subtitle?: string;
  icon: IconName;
  tone?: Tone;
  footer?: ReactNode;
  /** The children are a list that scrolls by itself, in a sheet of full height. */
  holdsList?: boolean;
  /** Holds typed text, so the sheet asks before it closes. */
  holdsDraft?: boolean;
  children?: ReactNode;
}

export function Sheet({
  control,
  title,
  subtitle,
  icon,
  tone,
  footer,
  holdsList,
  holdsDraft,
  children,
}: Props) {
  const sheet = useRef<ComponentRef<typeof RBSheet>>(null);
  const tallest = useWindowDimensions().height * 0.9;
  const insets = useSafeAreaInsets();
  const duration = useLessMotion() ? 0 : 200;
  // The library's height is fixed, so the measured content caps it.
  const [bodyHeight, setBodyHeight] = useState(tallest);
  const [footerHeight, setFooterHeight] = useState(0);
  const [asking, setAsking] = useState(false);
  // A sheet is a window of its own, above the shield that guards the screens, so all of it waits.
  const guarded = useGuardedTap((tap) => tap !== null && !tap.toggles);
  const dismiss = () => (holdsDraft ? setAsking(true) : control.close());
  const shownFooter = asking ? (
    <DraftQuestion onKeep={() => setAsking(false)} onDiscard={control.close} />
  ) : (
    footer
  );

  useEffect(() => {
    if (control.closing) sheet.current?.close();
    else sheet.current?.open();
  }, [control.closing]);

  const heading = (
    <View className="flex-row items-center gap-3">
      <IconDisc name={icon} tone={tone} />
      <View className="flex-1">
        <Text role="heading" aria-level={2} variant="sheetTitle">
          {title}
        </Text>
        {!!subtitle && (
          <Text tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton label="Close" icon="close" onPress={dismiss} />
    </View>
  );

  return (
    <RBSheet
      ref={sheet}
      height={tallest}
      openDuration={duration}
      closeDuration={duration}
      draggable={!holdsDraft}
      closeOnPressMask={!holdsDraft}
      onClose={Platform.OS === 'ios' ? undefined : control.closed}
      customModalProps={{
        'aria-label': title,
        statusBarTranslucent: true,
        onRequestClose: dismiss,
        onDismiss: Platform.OS === 'ios' ? control.closed : undefined,
      }}
      customAvoidingViewProps={{ pointerEvents: guarded ? 'none' : 'auto' }}
      customStyles={{
        wrapper: { backgroundColor: colors.scrim, paddingTop: insets.top },
        draggableIcon: { width: 42, height: 4, backgroundColor: colors.edge },
        container: {
          maxHeight: bodyHeight + footerHeight + HANDLE_AND_BORDER,
          maxWidth: COLUMN_WIDTH,
          flexShrink: 1,
          alignSelf: 'center',
          backgroundColor: colors.card,
          borderColor: colors.raised,
          borderWidth: 1,
          borderTopLeftRadius: 30,
          borderTopRightRadius: 30,
        },
      }}
    >
      {holdsDraft && !control.closing && <AskingHandle onAsk={dismiss} />}
      {holdsList ? (
        <View className="flex-1">
          <View className="px-4">{heading}</View>
          {children}
        </View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" className="flex-1">
          <View
            className="gap-4 px-4 pb-4"
            onLayout={({ nativeEvent }) => setBodyHeight(nativeEvent.layout.height)}
          >
            {heading}
            {children}
          </View>
        </ScrollView>
      )}
      <View
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={{ paddingBottom: Math.max(insets.bottom, 12) }}
      >
        {shownFooter && <View className="gap-3 border-t border-raised px-4 pt-3">{shownFooter}</View>}
      </View>
    </RBSheet>
  );
}
