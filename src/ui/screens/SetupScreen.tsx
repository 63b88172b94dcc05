import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInputInstance } from 'react-native';

import { PARENTS, type Parent } from '../../domain/session';
import {
  DEFAULT_SETTINGS,
  toNameFields,
  validateNames,
  type ParentNames,
} from '../../domain/settings';
import { useActions } from '../AppContext';
import { Button } from '../components/Button';
import { CrescentMark } from '../components/CrescentMark';
import { NameField } from '../components/NameField';
import { SaveFailureMessage } from '../components/SaveFailureMessage';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { TargetStepper } from '../components/TargetStepper';
import { Text } from '../components/Text';
import { useLayout } from '../hooks/useLayout';
import { SPACING } from '../theme/metrics';

export function SetupScreen(): ReactElement {
  const { saveSettings } = useActions();
  const { isShortScreen } = useLayout();
  const [names, setNames] = useState<ParentNames>({ A: '', B: '' });
  const [targetMinutes, setTargetMinutes] = useState(DEFAULT_SETTINGS.targetMinutes);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const inputsRef = useRef<Record<Parent, TextInputInstance | null>>({ A: null, B: null });
  const errors = validateNames(names);

  function submitSetup(): void {
    setWasSubmitted(true);
    const invalidParent = PARENTS.find((parent) => errors[parent]);
    if (invalidParent) inputsRef.current[invalidParent]?.focus();
    else saveSettings({ ...toNameFields(names), targetMinutes, setupDone: true });
  }

  return (
    <Screen
      footer={
        <>
          <SaveFailureMessage />
          <Button label="Start" variant="primary" onPress={submitSetup} />
        </>
      }
    >
      <View style={[styles.introduction, !isShortScreen && styles.tallIntroduction]}>
        <CrescentMark size={isShortScreen ? 48 : 68} />
        <Text role="heading" variant="title">
          {"Who's sharing\nthe nights?"}
        </Text>
        <Text isMuted>No account. Everything stays on this phone.</Text>
      </View>
      {PARENTS.map((parent) => (
        <Section key={parent} label={`Parent ${parent}`}>
          <NameField
            ref={(input) => {
              inputsRef.current[parent] = input;
            }}
            parent={parent}
            value={names[parent]}
            error={wasSubmitted || errors[parent] === 'tooLong' ? errors[parent] : null}
            onChangeText={(name) => setNames((current) => ({ ...current, [parent]: name }))}
            onSubmitEditing={parent === 'A' ? () => inputsRef.current.B?.focus() : undefined}
          />
        </Section>
      ))}
      <TargetStepper targetMinutes={targetMinutes} onChange={setTargetMinutes} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.small, paddingHorizontal: 6, paddingBottom: 4 },
  tallIntroduction: { gap: SPACING.gap, paddingTop: 28, paddingBottom: SPACING.gap },
});
