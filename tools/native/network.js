import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo's own reachability test calls a third party; the app probes its own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  openSocket: (url) => new WebSocket(url),

  /** Calls `listener` whenever the server may have become reachable or unreachable. */
  subscribe: (listener) => {
    const removeNetInfoListener = NetInfo.addEventListener(() => listener());
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && listener(),
    );
    return () => {
      removeNetInfoListener();
      subscription.remove();
    };
  },
};
