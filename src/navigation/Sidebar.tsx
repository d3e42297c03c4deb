import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, SprigMark, Text, Touchable } from '../components/ui';
import { ApprovalBadge } from './ApprovalBadge';
import {
  createOpenAction,
  DESTINATION_NAMES,
  DESTINATIONS,
  getDestinationIcon,
  type DestinationName,
} from './destinations';

const SIDEBAR_DESTINATIONS = DESTINATION_NAMES.filter(name => name !== 'More');

export function Sidebar({
  activeDestination,
}: {
  activeDestination: DestinationName | undefined;
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      className="border-r border-line bg-surface"
      style={{ paddingTop: insets.top, paddingLeft: insets.left }}
    >
      <View className="flex-row items-center gap-2 px-5 py-4">
        <SprigMark size={32} />
        <Text variant="title">Worksprig</Text>
      </View>
      <ScrollView contentContainerClassName="w-56 px-3 pb-4">
        {SIDEBAR_DESTINATIONS.map(name => {
          const isActive = name === activeDestination;
          const tone = isActive ? 'action' : 'secondary';
          return (
            <Touchable
              key={name}
              aria-label={DESTINATIONS[name].label}
              aria-current={isActive && 'page'}
              onPress={() => navigation.dispatch(createOpenAction(name))}
              className={`min-h-11 flex-row items-center gap-3 rounded-lg px-3 ${isActive ? 'bg-action-tint' : 'bg-surface'}`}
            >
              <Icon name={getDestinationIcon(name, isActive)} tone={tone} />
              <Text
                variant={isActive ? 'label' : 'medium'}
                tone={tone}
                className="flex-1"
              >
                {DESTINATIONS[name].label}
              </Text>
              {name === 'Agent' && <ApprovalBadge />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
