import { View } from 'react-native';

/** The skeleton of a list or a detail screen. */
export function LoadingRows({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <View
      role="progressbar"
      aria-label="Loading"
      className="gap-3 web:motion-safe:animate-pulse"
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          className="h-16 flex-row items-center gap-3 rounded-xl bg-surface px-4"
        >
          <View className="h-10 w-10 rounded-full bg-line" />
          <View className="flex-1 gap-2">
            <View className="h-3 w-1/2 rounded-full bg-line" />
            <View className="h-3 w-3/4 rounded-full bg-raised" />
          </View>
        </View>
      ))}
    </View>
  );
}
