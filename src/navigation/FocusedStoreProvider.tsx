import { useNavigation, useRoute, type ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Store } from '@reduxjs/toolkit';
import { useState, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';

type ScreenNavigation = NativeStackNavigationProp<ParamListBase>;

/** Returns a view of `store` whose state advances only while the screen of `routeKey` is in view. */
function createFocusedStore(store: Store, navigation: ScreenNavigation, routeKey: string): Store {
  let visibleState = store.getState();

  // Only the screen's own navigator counts: in a nested one, `store` is already such a view.
  function isCurrentRoute(): boolean {
    const { routes, index } = navigation.getState();
    return routes[index]?.key === routeKey;
  }

  return {
    ...store,
    getState() {
      const state = store.getState();
      if (state !== visibleState && isCurrentRoute()) visibleState = state;
      return visibleState;
    },
    subscribe(listener) {
      const unsubscribers = [
        store.subscribe(() => isCurrentRoute() && listener()),
        navigation.addListener('focus', listener),
        // A back swipe uncovers the screen before it gains the focus. A tab's event has no `data`.
        navigation.addListener('transitionStart', ({ data }) => {
          if (data?.closing) return;
          visibleState = store.getState();
          listener();
        }),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}

/** Wraps a screen so that, while it is covered, state changes run none of its selectors or renders. */
export function FocusedStoreProvider({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const store = useStore();
  const navigation = useNavigation<ScreenNavigation>();
  const { key } = useRoute();
  const [focusedStore] = useState(() => createFocusedStore(store, navigation, key));
  return <Provider store={focusedStore}>{children}</Provider>;
}
