import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components/ui';
import { useIsWide } from '../hooks/useIsWide';
import { ApprovalBadge } from './ApprovalBadge';
import { DESTINATIONS, getDestinationIcon, TAB_NAMES } from './destinations';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  if (useIsWide()) {
    return null;
  }
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {TAB_NAMES.map(name => {
        const isActive = state.routes[state.index]?.name === name;
        const tone = isActive ? 'action' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={DESTINATIONS[name].label}
            aria-selected={isActive}
            onPress={() => navigation.navigate(name)}
            className="min-h-14 flex-1 items-center justify-center gap-0.5 py-1.5"
          >
            <Icon
              name={getDestinationIcon(name, isActive)}
              size={24}
              tone={tone}
            />
            <Text
              variant="badge"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {DESTINATIONS[name].label}
            </Text>
            {name === 'Agent' && (
              <View className="absolute left-1/2 top-1 ml-2.5">
                <ApprovalBadge />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
