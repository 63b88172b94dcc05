import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportPlan } from '../../../domain/csv/planImport';
import { formatCount } from '../../../domain/formatCount';
import { RETENTION_DAYS } from '../../../domain/purgeSessions';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ParentName } from '../../components/ParentName';
import { Section } from '../../components/Section';
import { SpokenGroup } from '../../components/SpokenGroup';
import { Text } from '../../components/Text';
import { isolateName } from '../../isolateName';
import { getRejectedRowMessage } from '../../messages/importMessages';
import { SPACING } from '../../theme/metrics';

// A file can have 20,000 rejected rows or distinct names, so the lists grow a page at a time.
const PAGE_SIZE = 20;

interface PagedListProps<Item> {
  label: string;
  items: Item[];
  renderItem(item: Item): ReactElement;
}

function PagedList<Item>({ label, items, renderItem }: PagedListProps<Item>): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (items.length === 0) return null;
  return (
    <Section label={label}>
      <Card style={styles.card}>{items.slice(0, visibleCount).map(renderItem)}</Card>
      {items.length > visibleCount && (
        <Button
          label="Show more"
          variant="outline"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

export function ImportSummary({ plan }: { plan: ImportPlan }): ReactElement {
  const newCount = plan.newDrafts.length;
  const skippedCounts = [
    { label: 'Already on this phone', count: plan.presentCount },
    { label: `Older than ${RETENTION_DAYS} days`, count: plan.expiredCount },
    { label: "Can't be imported", count: plan.rejectedRows.length },
  ];

  return (
    <>
      <SpokenGroup label={formatCount(newCount, 'new sleep')} style={styles.headline}>
        <Text variant="display">{newCount}</Text>
        <Text isMuted>{newCount === 1 ? 'new sleep' : 'new sleeps'}</Text>
      </SpokenGroup>
      <PagedList
        label="Whose sleep"
        items={plan.assignments}
        renderItem={({ nameInFile, parent, rowCount }) => (
          <Text key={`${parent}:${nameInFile}`}>
            {`${formatCount(rowCount, 'row')} for ${nameInFile ? `"${isolateName(nameInFile)}"` : `parent ${parent}`} ${rowCount === 1 ? 'goes' : 'go'} to `}
            <ParentName parent={parent} variant="bodyStrong" />
          </Text>
        )}
      />
      <Section label="Left out">
        <Card style={styles.card}>
          {skippedCounts.map(({ label, count }) => (
            <SpokenGroup key={label} label={`${label}: ${count}`}>
              <View style={styles.countRow}>
                <Text>{label}</Text>
                <Text variant="button" style={styles.count}>
                  {count}
                </Text>
              </View>
            </SpokenGroup>
          ))}
        </Card>
      </Section>
      <PagedList
        label="Rows that can't be imported"
        items={plan.rejectedRows}
        renderItem={(row) => (
          <Text key={row.rowNumber} variant="caption">
            {getRejectedRowMessage(row)}
          </Text>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center' },
  card: { gap: 10, paddingVertical: SPACING.screen },
  countRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.gap,
  },
  count: { flexShrink: 0 },
});
