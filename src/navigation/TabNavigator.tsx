import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatCount } from '@/components/formatCount';
import { Icon, type IconName } from '@/components/Icon';
import { playLightHaptic } from '@/device/haptics';
import { useDueCount } from '@/review/useDueCount';
import { LessonsScreen } from '@/screens/LessonsScreen';
import { ProfileScreen } from '@/screens/ProfileScreen';
import { ReviewScreen } from '@/screens/ReviewScreen';
import { VocabScreen } from '@/screens/VocabScreen';
import { spacing, typography, useColors, useIsShortWindow, useIsWideWindow } from '@/theme';

import type { TabParamList } from './routes';

const TAB_BAR_HEIGHT = 60;
const LANDSCAPE_TAB_BAR_HEIGHT = 45;
const MAX_BADGE_COUNT = 99;

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Lessons: { active: 'play-circle', inactive: 'play-circle-outline' },
  Vocab: { active: 'bookmark', inactive: 'bookmark-outline' },
  Review: { active: 'albums', inactive: 'albums-outline' },
  Profile: { active: 'person', inactive: 'person-outline' },
};

const Tab = createBottomTabNavigator<TabParamList>();

function getDueBadgeOptions(dueCount: number): BottomTabNavigationOptions {
  if (dueCount === 0) return {};
  return {
    tabBarBadge: dueCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : dueCount,
    tabBarAccessibilityLabel: `Review, ${formatCount(dueCount, 'card')} due`,
  };
}

export function TabNavigator(): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const dueCount = useDueCount();
  const isShortWindow = useIsShortWindow('tabScreen');
  const isPhoneLandscape = useIsWideWindow() && isShortWindow;
  return (
    <Tab.Navigator
      screenListeners={{ tabPress: playLightHaptic }}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: {
          end: isPhoneLandscape ? 0 : -spacing.sm,
          backgroundColor: colors.danger,
          color: colors.onPrimary,
          fontFamily: typography.badge.fontFamily,
          fontSize: typography.badge.fontSize,
        },
        tabBarLabelPosition: isPhoneLandscape ? 'beside-icon' : 'below-icon',
        tabBarLabelStyle: typography.badge,
        tabBarStyle: {
          height: (isPhoneLandscape ? LANDSCAPE_TAB_BAR_HEIGHT : TAB_BAR_HEIGHT) + insets.bottom,
          paddingTop: isPhoneLandscape ? 0 : spacing.xs,
          // The default pads both sides by the larger inset.
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? 'active' : 'inactive']}
            size={23}
            color={focused ? 'text' : 'textMuted'}
          />
        ),
      })}
    >
      <Tab.Screen name="Lessons" component={LessonsScreen} />
      <Tab.Screen name="Vocab" component={VocabScreen} />
      <Tab.Screen name="Review" component={ReviewScreen} options={getDueBadgeOptions(dueCount)} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
