import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Lays its children out in equal columns. */
export function Grid({
  columnCount,
  children,
}: {
  columnCount: number;
  children: ReactNode;
}) {
  const cellStyle = { width: `${100 / columnCount}%` } as const;
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View key={child.key} className="p-1.5" style={cellStyle}>
            {child}
          </View>
        ))}
    </View>
  );
}
