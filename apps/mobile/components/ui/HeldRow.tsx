import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** A row of `useHeldRows`. One that has left its list fades, keeps its place and takes no more taps. */
export function HeldRow({ hasLeft, children }: { hasLeft: boolean; children: ReactNode }) {
  return (
    <View style={hasLeft && styles.faded}>
      {children}
      {hasLeft && <View style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ faded: { opacity: 0.45 } });
