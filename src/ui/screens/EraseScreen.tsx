import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../domain/formatCount';
import { useActions, useAppState } from '../AppContext';
import { Button } from '../components/Button';
import { Row } from '../components/Row';
import { SaveFailureMessage } from '../components/SaveFailureMessage';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { Text } from '../components/Text';
import { TextField } from '../components/TextField';
import type { ScreenProps } from '../routes';
import { SPACING } from '../theme/metrics';

const CONFIRMATION_WORD = 'ERASE';
const PROMPT = `Type ${CONFIRMATION_WORD} to confirm`;

export function EraseScreen({ navigation }: ScreenProps<'Erase'>): ReactElement {
  const { eraseData } = useActions();
  const sessionCount = useAppState((state) => state.sessions.length);
  const [typedText, setTypedText] = useState('');

  return (
    <Screen
      footer={
        <>
          <SaveFailureMessage />
          <Row>
            <Button label="Cancel" variant="outline" onPress={navigation.goBack} />
            <Button
              label="Erase"
              variant="danger"
              isDisabled={typedText.trim() !== CONFIRMATION_WORD}
              onPress={eraseData}
            />
          </Row>
        </>
      }
    >
      <View style={styles.explanation}>
        <Text role="heading" variant="title">
          {"This can't be undone"}
        </Text>
        <Text isMuted>
          {`It removes ${formatCount(sessionCount, 'sleep')}, both names and all settings from this phone. Files you have already shared stay where you sent them.`}
        </Text>
      </View>
      <Section label={PROMPT}>
        <TextField
          aria-label={PROMPT}
          autoCapitalize="characters"
          enterKeyHint="done"
          value={typedText}
          onChangeText={setTypedText}
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { gap: SPACING.small, paddingHorizontal: 4, paddingVertical: SPACING.gap },
});
