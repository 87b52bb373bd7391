import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDeferredMount } from '../components/useDeferredMount';
import { DecksScreen } from '../features/flashcards/DecksScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { MockStartScreen } from '../features/mockExam/MockStartScreen';
import { ReviewScreen } from '../features/review/ReviewScreen';
import { TopicsScreen } from '../features/topics/TopicsScreen';
import { FocusedStoreProvider } from './FocusedStoreProvider';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

/** The tab bar already covers the bottom inset, so a tab's screen must not add it again. */
function TabLayout({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  const focused = useIsFocused();
  // The other tabs mount after the first frame, so that neither the launch nor a first visit waits.
  const preloaded = useDeferredMount();
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      {(focused || preloaded) && <FocusedStoreProvider>{children}</FocusedStoreProvider>}
    </SafeAreaInsetsContext>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabLayout>{children}</TabLayout>}
      screenOptions={{ headerShown: false, lazy: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Topics" component={TopicsScreen} />
      <Tab.Screen name="Review" component={ReviewScreen} />
      <Tab.Screen name="Cards" component={DecksScreen} />
      <Tab.Screen name="Exam" component={MockStartScreen} />
    </Tab.Navigator>
  );
}
