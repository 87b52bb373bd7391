import { useNavigation, type NavigationProp, type ParamListBase } from '@react-navigation/native';
import type { Store } from '@reduxjs/toolkit';
import { useState, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';

/** Returns a view of `store` whose state advances only while the screen of `navigation` is focused. */
function createFocusedStore(store: Store, navigation: NavigationProp<ParamListBase>): Store {
  let visibleState = store.getState();
  return {
    ...store,
    getState() {
      const state = store.getState();
      if (state !== visibleState && navigation.isFocused()) visibleState = state;
      return visibleState;
    },
    subscribe(listener) {
      const unsubscribeFromStore = store.subscribe(() => navigation.isFocused() && listener());
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromFocus();
      };
    },
  };
}

/** Wraps a screen so that, while it is covered, state changes run none of its selectors or renders. */
export function FocusedStoreProvider({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const store = useStore();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const [focusedStore] = useState(() => createFocusedStore(store, navigation));
  return <Provider store={focusedStore}>{children}</Provider>;
}
