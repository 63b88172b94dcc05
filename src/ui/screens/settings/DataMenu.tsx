import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const ITEMS = [
  { action: 'export', label: 'Export sleep log', icon: Share },
  { action: 'import', label: 'Import sleep log', icon: Download },
  { action: 'erase', label: 'Erase all data', icon: Trash },
] as const;

export type DataAction = (typeof ITEMS)[number]['action'];

interface DataMenuProps {
  isDisabled: boolean;
  onSelect(action: DataAction): void;
}

export function DataMenu({ isDisabled, onSelect }: DataMenuProps): ReactElement {
  const palette = useTheme();
  return (
    <Card style={styles.menu}>
      {ITEMS.map(({ action, label, icon }, index) => {
        const color = action === 'erase' ? palette.danger : palette.text;
        return (
          <Touchable
            key={action}
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onSelect(action)}
            style={[styles.item, index > 0 && { borderTopWidth: 1, borderColor: palette.border }]}
          >
            <Icon glyph={icon} color={color} />
            <Text variant="bodyStrong" color={color} style={styles.label}>
              {label}
            </Text>
            <Icon glyph={ChevronRight} color={palette.textMuted} />
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  menu: { paddingVertical: 0 },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    borderRadius: 0,
    paddingVertical: SPACING.small,
  },
  label: { flex: 1 },
});
