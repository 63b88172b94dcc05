import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Parent } from '../../domain/session';
import { useTheme } from '../theme/useTheme';

export function ParentDot({ parent }: { parent: Parent }): ReactElement {
  return <View style={[styles.dot, { backgroundColor: useTheme().parents[parent].accent }]} />;
}

const styles = StyleSheet.create({ dot: { width: 12, height: 12, borderRadius: 6 } });
