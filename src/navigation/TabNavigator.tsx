import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppSelector } from '../application/hooks';
import { selectDueCardCount } from '../application/selectors/flashcards';
import { DecksScreen } from '../features/flashcards/DecksScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { MockStartScreen } from '../features/mockExam/MockStartScreen';
import { ReviewScreen } from '../features/review/ReviewScreen';
import { TopicsScreen } from '../features/topics/TopicsScreen';
import { useTranslation } from '../locales/hooks';
import { fontFamilies } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import { FocusedStoreProvider } from './FocusedStoreProvider';
import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 58;
const MAX_BADGE_COUNT = 99;
const TAB_ICONS = { Home: House, Topics: LayoutGrid, Review: Repeat, Cards: Layers, Exam: Timer };

const Tab = createBottomTabNavigator<TabParamList>();

/** The tab bar already covers the bottom inset, so a tab's screen must not add it again. */
function TabLayout({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  const insets = useSafeAreaInsets();
  const tabInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext value={tabInsets}>
      <FocusedStoreProvider>{children}</FocusedStoreProvider>
    </SafeAreaInsetsContext>
  );
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const dueCardCount = useAppSelector(selectDueCardCount);
  const dueCardOptions = {
    tabBarBadge: dueCardCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : dueCardCount,
    tabBarAccessibilityLabel: t('common.tabWithDueCount', {
      tab: t('common.tabs.Cards'),
      count: dueCardCount,
    }),
  };
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <TabLayout>{children}</TabLayout>}
      screenOptions={({ route }) => {
        const Icon = TAB_ICONS[route.name];
        return {
          headerShown: false,
          title: t(`common.tabs.${route.name}`),
          tabBarAccessibilityLabel: t(`common.tabs.${route.name}`),
          tabBarIcon: ({ color }) => <Icon size={22} color={color} />,
          tabBarInactiveTintColor: palette.mutedText,
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: {
            fontFamily: fontFamilies.bold,
            fontWeight: 'normal',
            fontSize: 11,
            lineHeight: 16,
          },
          tabBarBadgeStyle: {
            color: palette.onPrimary,
            fontFamily: fontFamilies.bold,
            fontSize: 10,
            end: 'auto',
            start: 20,
          },
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        };
      }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Topics" component={TopicsScreen} />
      <Tab.Screen name="Review" component={ReviewScreen} />
      <Tab.Screen
        name="Cards"
        component={DecksScreen}
        options={dueCardCount > 0 ? dueCardOptions : {}}
      />
      <Tab.Screen name="Exam" component={MockStartScreen} />
    </Tab.Navigator>
  );
}
