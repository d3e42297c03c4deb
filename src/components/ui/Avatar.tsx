import { View } from 'react-native';
import { Text } from './Text';

function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, isLarge }: { name: string; isLarge?: boolean }) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full bg-action-tint ${isLarge ? 'h-14 w-14' : 'h-10 w-10'}`}
    >
      <Text
        variant={isLarge ? 'title' : 'label'}
        tone="action"
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
