import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, SPACING } from '../theme/metrics';
import type { ParentColors } from '../theme/palettes';
import type { TextVariant } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceGroupProps<Value extends string> {
  label: string;
  choices: { value: Value; label: string; colors: ParentColors }[];
  selectedValue: Value;
  textVariant: TextVariant;
  onSelect(value: Value): void;
}

export function ChoiceGroup<Value extends string>({
  label,
  choices,
  selectedValue,
  textVariant,
  onSelect,
}: ChoiceGroupProps<Value>): ReactElement {
  const palette = useTheme();
  return (
    <View role="radiogroup" aria-label={label}>
      <Row>
        {choices.map(({ value, label: choiceLabel, colors }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-label={choiceLabel}
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              style={[
                styles.choice,
                isSelected
                  ? { borderColor: colors.accent, backgroundColor: colors.tint }
                  : { borderColor: palette.border },
              ]}
            >
              {isSelected && <Icon glyph={Check} color={colors.accent} />}
              <Text
                variant={textVariant}
                color={isSelected ? colors.accent : palette.textMuted}
                isCentered
              >
                {choiceLabel}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderWidth: BORDER_WIDTH,
    paddingHorizontal: 4,
    paddingVertical: SPACING.small,
  },
});
