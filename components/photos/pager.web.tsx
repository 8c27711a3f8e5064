import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { PagerProps } from './pager';

export function Pager({ onPage, children }: PagerProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  return (
    <ScrollView
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      // A screen that is covered measures nothing, and would lose its page.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      onScroll={({ nativeEvent }) => width > 0 && onPage(Math.round(nativeEvent.contentOffset.x / width))}
    >
      {width > 0 &&
        children.map((page) => (
          <View key={page.key} style={{ width, height }}>
            {page}
          </View>
        ))}
    </ScrollView>
  );
}
