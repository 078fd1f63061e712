import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll a Google address, and only our own server matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchConnection = (report: (isOnline: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
