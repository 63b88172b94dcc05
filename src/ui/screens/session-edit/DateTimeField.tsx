import { isSameYear } from 'date-fns/isSameYear';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppState } from '../../AppContext';
import { Figure } from '../../components/Figure';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { BORDER_WIDTH, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

interface DateTimeFieldProps {
  label: string;
  valueMs: number | null;
  onPick(mode: 'date' | 'time'): void;
}

export function DateTimeField({ label, valueMs, onPick }: DateTimeFieldProps): ReactElement {
  const palette = useTheme();
  const formatter = useFormatter();
  const { isSingleColumn } = useLayout();
  const boxStyle = [styles.box, { backgroundColor: palette.surface, borderColor: palette.border }];
  const isInCurrentYear = useAppState((state) => isSameYear(valueMs ?? state.nowMs, state.nowMs));
  const formatDate = isInCurrentYear ? formatter.formatDate : formatter.formatDateWithYear;
  const date = valueMs === null ? 'Not yet' : formatDate(valueMs);
  const time = valueMs === null ? 'Set time' : formatter.formatTime(valueMs);

  return (
    <Section label={label}>
      <View style={[styles.fields, !isSingleColumn && styles.row]}>
        <Touchable
          aria-label={`${label} date, ${date}`}
          onPress={() => onPick('date')}
          style={[boxStyle, styles.date]}
        >
          <Text variant="button" isMuted={valueMs === null}>
            {date}
          </Text>
        </Touchable>
        <Touchable
          aria-label={`${label} time, ${time}`}
          onPress={() => onPick('time')}
          style={[boxStyle, !isSingleColumn && styles.time]}
        >
          {valueMs === null ? (
            <Text variant="button" color={palette.accent}>
              {time}
            </Text>
          ) : (
            <Figure value={time} variant="title" />
          )}
        </Touchable>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { gap: 10 },
  row: { flexDirection: 'row' },
  box: { borderWidth: BORDER_WIDTH, paddingHorizontal: SPACING.screen, paddingVertical: 4 },
  date: { flexGrow: 1, flexShrink: 1 },
  time: { minWidth: 136, alignItems: 'center', paddingHorizontal: SPACING.small },
});
