import { type ReactNode, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import {
  Animated,
  Easing,
  Keyboard,
  PanResponder,
  Platform,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinClasses } from '../recipes';
import { ThemeScope } from '../theme';
import { AboveKeyboard } from './AboveKeyboard';
import { Overlay } from './Overlay';
import { RoundButton } from './RoundButton';
import { Text } from './Text';
import { ToastOutlet } from './Toast';

const RISE_DISTANCE = 160;
const CLOSING_DRAG = 90;
const TOP_MARGIN = 32;

interface Props {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  /** Takes the full height, so that changing search results do not move the field. */
  isTall?: boolean;
  children?: ReactNode;
}

/** The app's one sheet. On iOS it covers system screens too, so close it before opening a picker or Share. */
export function Sheet({ isOpen, ...props }: Props) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function settle(offset: Animated.Value) {
  Animated.timing(offset, {
    toValue: 0,
    duration: 220,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
  }).start();
}

function OpenSheet({ onClose, title, subtitle, footer, isTall, children }: Omit<Props, 'isOpen'>) {
  const insets = useSafeAreaInsets();
  const [offset] = useState(() => new Animated.Value(RISE_DISTANCE));
  useEffect(() => settle(offset), [offset]);
  // A sheet would not hear of a keyboard that was already up, and would open behind it.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  const drag = useMemo(
    () =>
      PanResponder.create({
        // From the first touch, since Android's Modal keeps any touch that nothing inside it has claimed.
        onStartShouldSetPanResponder: () => true,
        onPanResponderGrant: () => Keyboard.dismiss(),
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderTerminate: () => settle(offset),
        onPanResponderRelease: (_, { dy }) => {
          settle(offset);
          if (dy > CLOSING_DRAG) onClose();
        },
      }),
    [offset, onClose],
  );

  return (
    <Overlay label={title} onClose={onClose}>
      <ThemeScope>
        <AboveKeyboard className="justify-end bg-scrim/55" topInset={insets.top + TOP_MARGIN}>
          <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} className="absolute inset-0" />
          <Animated.View
            style={{ flexShrink: 1, flexGrow: isTall ? 1 : 0, transform: [{ translateY: offset }] }}
          >
            <View
              collapsable={false}
              onAccessibilityEscape={onClose}
              className="w-full max-w-xl shrink grow self-center rounded-t-sheet border border-b-0 border-line bg-raised"
              style={{ paddingBottom: insets.bottom + 12 }}
            >
              <View {...drag.panHandlers} className="px-5 pb-1 pt-2.5">
                <View className="h-1 w-10 self-center rounded-full bg-outline" />
                <View className="mt-2 flex-row items-center gap-3">
                  <View className="flex-1">
                    <Text variant="sheetTitle" numberOfLines={3}>
                      {title}
                    </Text>
                    {Boolean(subtitle) && <Text numberOfLines={2}>{subtitle}</Text>}
                  </View>
                  <RoundButton
                    icon="x"
                    label="Close"
                    variant="bare"
                    tone="secondary"
                    className="-mr-2"
                    onPress={onClose}
                  />
                </View>
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                className={joinClasses('shrink', isTall ? 'grow' : 'grow-0')}
              >
                <View className="gap-4 px-5 py-2">{children}</View>
              </ScrollView>
              {Boolean(footer) && <View className="gap-2 px-5 pt-3">{footer}</View>}
            </View>
          </Animated.View>
        </AboveKeyboard>
        <ToastOutlet isInSheet />
      </ThemeScope>
    </Overlay>
  );
}
