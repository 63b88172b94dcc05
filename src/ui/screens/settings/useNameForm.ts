import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { PARENTS, type Parent } from '../../../domain/session';
import {
  getParentNames,
  mergeValidNames,
  toNameFields,
  validateNames,
  type NameErrors,
  type ParentNames,
} from '../../../domain/settings';
import { useAppContext } from '../../AppContext';

interface NameForm {
  names: ParentNames;
  errors: NameErrors;
  changeName(parent: Parent, name: string): void;
  /** Stores each valid name. It also runs when the user leaves the screen or the app. */
  saveNames(): void;
}

export function useNameForm(): NameForm {
  const { store, dependencies } = useAppContext();
  const navigation = useNavigation();
  const [names, setNames] = useState(getParentNames(store.getState().settings));
  const [editedParent, setEditedParent] = useState<Parent>();

  function saveNames(): void {
    const { settings } = store.getState();
    // A field can lose focus after Erase, and must not store the names again.
    if (!settings.setupDone) return;
    const storedNames = getParentNames(settings);
    const validNames = mergeValidNames(storedNames, names);
    if (PARENTS.some((parent) => validNames[parent].trim() !== storedNames[parent])) {
      store.actions.saveSettings(toNameFields(validNames));
    }
  }

  const saveLatestNames = useEffectEvent(saveNames);
  useEffect(() => {
    const unsubscribers = [
      navigation.addListener('beforeRemove', () => saveLatestNames()),
      dependencies.lifecycle.subscribe((event) => event === 'background' && saveLatestNames()),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [navigation, dependencies]);

  function changeName(parent: Parent, name: string): void {
    setNames((current) => ({ ...current, [parent]: name }));
    setEditedParent(parent);
  }

  return { names, errors: validateNames(names, editedParent), changeName, saveNames };
}
