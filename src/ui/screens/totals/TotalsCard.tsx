import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { SPACING } from '../../theme/metrics';

interface TotalsCardProps extends PropsWithChildren {
  title: string;
  note?: string;
}

export function TotalsCard({ title, note, children }: TotalsCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="label" isMuted>
          {title}
        </Text>
        {note !== undefined && (
          <Text variant="caption" isMuted>
            {note}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
});
