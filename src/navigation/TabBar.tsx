import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import { memo, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { useAppSelector } from '../application/hooks';
import { selectDueCardCount } from '../application/selectors/flashcards';
import { screenStyles } from '../components/Screen';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTranslation } from '../locales/hooks';
import { createStylesHook } from '../theme/createStylesHook';
import { radius, sizes } from '../theme/tokens';
import { usePalette } from '../theme/usePalette';
import type { TabParamList } from './routes';

/** iOS has no tab trait, so VoiceOver would not announce a `tab` as a control. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const MAX_BADGE_COUNT = 99;
const TAB_ICONS = { Home: House, Topics: LayoutGrid, Review: Repeat, Cards: Layers, Exam: Timer };

/** Unlike the navigator's default bar, a tab switch re-renders only the two buttons that change. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const dueCardCount = useAppSelector(selectDueCardCount);
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={[screenStyles.column, styles.buttons]}>
        {state.routes.map(({ name }, index) => (
          <TabButton
            key={name}
            name={name as keyof TabParamList}
            selected={index === state.index}
            dueCount={name === 'Cards' ? dueCardCount : 0}
            onSelect={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}

type TabButtonProps = Readonly<{
  name: keyof TabParamList;
  selected: boolean;
  dueCount: number;
  onSelect: (name: string) => void;
}>;

const TabButton = memo(function TabButton({
  name,
  selected,
  dueCount,
  onSelect,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const Icon = TAB_ICONS[name];
  const tab = t(`common.tabs.${name}`);
  const color = selected ? 'primary' : 'mutedText';
  return (
    <Touchable
      role={TAB_ROLE}
      aria-selected={selected}
      aria-label={dueCount > 0 ? t('common.tabWithDueCount', { tab, count: dueCount }) : tab}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab}
      onPress={() => onSelect(name)}
      style={styles.button}
    >
      <Icon size={22} color={palette[color]} />
      <Text
        variant="label"
        bold={selected}
        color={color}
        allowFontScaling={false}
        style={styles.label}
      >
        {tab}
      </Text>
      {dueCount > 0 && (
        <View style={styles.badge}>
          <Text bold centered color="onPrimary" allowFontScaling={false} style={styles.badgeText}>
            {dueCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : dueCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStylesHook((palette) => ({
  bar: { backgroundColor: palette.surface, borderTopColor: palette.outline, borderTopWidth: 1 },
  buttons: { flexDirection: 'row' },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    height: sizes.option,
    paddingTop: 2,
  },
  label: { fontSize: 11 },
  badge: {
    position: 'absolute',
    top: 3,
    left: '56%',
    minWidth: 16,
    paddingHorizontal: 4,
    borderRadius: radius.pill,
    backgroundColor: palette.primary,
  },
  badgeText: { fontSize: 10, lineHeight: 16 },
}));
