import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { BackHandler, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { BlankState, Spinner } from '@/design-system';

export interface WebPageProps {
  url: string;
  onNavigate: (url: string) => void;
}

const COVER = 'absolute inset-0 items-center justify-center bg-page';

export function WebPage({ url, onNavigate }: WebPageProps) {
  const view = useRef<WebView>(null);
  const [hasHistory, setHasHistory] = useState(false);
  // A tapped notification can open another screen over this one.
  const takesBack = useIsFocused() && hasHistory;

  useEffect(() => {
    if (!takesBack) return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      view.current?.goBack();
      return true;
    });
    return () => back.remove();
  }, [takesBack]);

  return (
    <WebView
      ref={view}
      source={{ uri: url }}
      allowsBackForwardNavigationGestures
      startInLoadingState
      onNavigationStateChange={(page) => {
        setHasHistory(page.canGoBack);
        onNavigate(page.url);
      }}
      renderLoading={() => (
        <View className={COVER}>
          <Spinner />
        </View>
      )}
      renderError={() => (
        <View className={COVER}>
          <BlankState
            icon="alert-circle"
            title="The page did not load"
            message="Check your connection, or open it in your browser."
            action={{ label: 'Retry', onPress: () => view.current?.reload() }}
          />
        </View>
      )}
    />
  );
}
