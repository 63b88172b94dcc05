import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/metrics';
import { ParentDot } from './ParentDot';
import { ParentName } from './ParentName';

export function ParentLegend(props: ComponentProps<typeof ParentName>): ReactElement {
  return (
    <View style={styles.legend}>
      <ParentDot parent={props.parent} />
      <ParentName {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
});
