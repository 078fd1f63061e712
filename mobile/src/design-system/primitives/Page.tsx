import { router } from 'expo-router';
import { createContext, type ReactNode, type Ref, use } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { joinClasses } from '../recipes';
import { GUTTER, MAX_APP_WIDTH } from '../tokens';
import { AboveKeyboard } from './AboveKeyboard';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

/** How much of the screen's foot the tab bar covers; zero outside the tabs. */
export const TabBarCover = createContext(0);

/** The padding that keeps the end of a list clear of the tab bar and the home bar. */
export const useBottomClearance = (): number => use(TabBarCover) + useSafeAreaInsets().bottom + GUTTER;

export const usePageWidth = (): number => Math.min(useWindowDimensions().width, MAX_APP_WIDTH);

/** A screen opened by a link has nothing behind it, so back leads to the feed. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface Props {
  title?: string;
  subtitle?: string;
  hasBack?: boolean;
  onBack?: () => void;
  actions?: ReactNode;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the child is a list or a map. It then fills the page and sets its own gutters and clearance. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function Page(props: Props) {
  const {
    title,
    subtitle,
    hasBack,
    onBack = goBack,
    actions,
    footer,
    scrolls = true,
    scrollRef,
    children,
  } = props;
  const insets = useSafeAreaInsets();
  const clearance = useBottomClearance();
  return (
    <AboveKeyboard className="bg-page" topInset={insets.top}>
      {Boolean(title ?? hasBack ?? actions) && (
        <View className={joinClasses('flex-row items-center gap-3 px-5 pb-3', hasBack ? 'pt-4' : 'pt-8')}>
          {hasBack && <RoundButton icon="arrow-left" label="Back" onPress={onBack} />}
          <View className="flex-1">
            {Boolean(title) && (
              <Text variant={hasBack ? 'sheetTitle' : 'title'} aria-level={1} numberOfLines={2}>
                {title}
              </Text>
            )}
            {Boolean(subtitle) && (
              <Text variant="label" weight="regular" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </View>
          {Boolean(actions) && <View className="flex-row items-center gap-2">{actions}</View>}
        </View>
      )}
      {scrolls ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          className="flex-1"
          contentContainerClassName="grow"
        >
          <View className="grow gap-7 px-5 pt-3" style={{ paddingBottom: footer ? GUTTER : clearance }}>
            {children}
          </View>
        </ScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
      {Boolean(footer) && (
        <View
          className="gap-2 border-t border-line bg-page px-5 pt-3"
          style={{ paddingBottom: clearance - 8 }}
        >
          {footer}
        </View>
      )}
    </AboveKeyboard>
  );
}
