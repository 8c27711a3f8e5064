import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

export interface PagerProps {
  onPage(index: number): void;
  children: ReactElement[];
}

export function Pager({ onPage, children }: PagerProps): ReactNode {
  return (
    <PagerView onPageSelected={({ nativeEvent }) => onPage(nativeEvent.position)} style={styles.pager}>
      {children.map((page) => (
        <View key={page.key} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
