import { View } from 'react-native';
import { Spinner } from '../components/ui';

export function LaunchView() {
  return (
    <View className="flex-1 items-center justify-center">
      <Spinner />
    </View>
  );
}
