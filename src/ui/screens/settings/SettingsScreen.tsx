import Lock from 'lucide-react-native/icons/lock';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View, type TextInputInstance } from 'react-native';

import { RETENTION_DAYS } from '../../../domain/purgeSessions';
import { PARENTS } from '../../../domain/session';
import { THEME_NAMES, type ThemeName } from '../../../domain/settings';
import { useActions, useAppState } from '../../AppContext';
import { ChoiceGroup } from '../../components/ChoiceGroup';
import { ErrorMessage } from '../../components/ErrorMessage';
import { Icon } from '../../components/Icon';
import { NameField } from '../../components/NameField';
import { Row } from '../../components/Row';
import { SaveFailureMessage } from '../../components/SaveFailureMessage';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TargetStepper } from '../../components/TargetStepper';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../routes';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { DataMenu, type DataAction } from './DataMenu';
import { useNameForm } from './useNameForm';

const THEME_LABELS: Record<ThemeName, string> = { warmDark: 'Warm dark', warmLight: 'Warm light' };

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const palette = useTheme();
  const { saveSettings, exportLog, pickImportFile } = useActions();
  const settings = useAppState((state) => state.settings);
  const nameForm = useNameForm();
  const lastInputRef = useRef<TextInputInstance>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [hasExportFailed, setHasExportFailed] = useState(false);

  async function runDataAction(action: DataAction): Promise<void> {
    Keyboard.dismiss();
    nameForm.saveNames();
    setHasExportFailed(false);
    if (action === 'erase') return navigation.navigate('Erase');
    setIsBusy(true);
    if (action === 'export') {
      setHasExportFailed((await exportLog()) === 'failed');
    } else {
      const log = await pickImportFile();
      if (log) navigation.navigate('Import', { log });
    }
    setIsBusy(false);
  }

  return (
    <Screen
      footer={
        <>
          <SaveFailureMessage />
          {hasExportFailed && <ErrorMessage message="Couldn't export — try again" />}
        </>
      }
    >
      <Section label="Names">
        <Row>
          {PARENTS.map((parent) => (
            <NameField
              key={parent}
              ref={parent === 'B' ? lastInputRef : undefined}
              parent={parent}
              value={nameForm.names[parent]}
              error={nameForm.errors[parent]}
              onChangeText={(name) => nameForm.changeName(parent, name)}
              onBlur={nameForm.saveNames}
              onSubmitEditing={parent === 'A' ? () => lastInputRef.current?.focus() : undefined}
            />
          ))}
        </Row>
      </Section>
      <TargetStepper
        targetMinutes={settings.targetMinutes}
        onChange={(targetMinutes) => saveSettings({ targetMinutes })}
      />
      <Section label="Theme">
        <ChoiceGroup
          label="Theme"
          choices={THEME_NAMES.map((value) => ({
            value,
            label: THEME_LABELS[value],
            colors: palette.parents.A,
          }))}
          textVariant="bodyStrong"
          selectedValue={settings.theme}
          onSelect={(theme) => saveSettings({ theme })}
        />
      </Section>
      <Section label="Your data">
        <DataMenu isDisabled={isBusy} onSelect={runDataAction} />
      </Section>
      <View style={styles.privacyNote}>
        <Icon glyph={Lock} color={palette.textMuted} />
        <Text variant="caption" isMuted>
          {`Your data stays on this phone unless you export it. No account, no ads, no tracking. Sleep older than ${RETENTION_DAYS} days is deleted.`}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacyNote: { flexDirection: 'row', gap: SPACING.gap, padding: SPACING.small, paddingTop: 2 },
});
