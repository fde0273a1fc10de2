import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Still shapes in place of rows that are on their way. */
export function LoadingRows({ count = 3 }: { count?: number }): ReactElement {
  return (
    <View role="progressbar" aria-label="Loading" className="gap-2">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="gap-2.5 rounded-2xl border border-line bg-card p-4">
          <View className={`h-3.5 rounded-full bg-well ${index % 2 ? 'w-1/2' : 'w-2/3'}`} />
          <View className="h-3 w-1/3 rounded-full bg-well" />
        </View>
      ))}
    </View>
  );
}
