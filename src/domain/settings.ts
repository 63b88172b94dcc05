import * as z from 'zod/mini';

import { mapParents, type Parent } from './session';

export const SCHEMA_VERSION = 1;
export const MAX_NAME_LENGTH = 20;
export const MIN_TARGET_MINUTES = 240;
export const MAX_TARGET_MINUTES = 600;
export const TARGET_STEP_MINUTES = 30;
export const THEME_NAMES = ['warmDark', 'warmLight'] as const;

/** Excludes whitespace, and zero-width and directional formatting characters. */
const VISIBLE_CHARACTER_PATTERN = /[^\s\u200B-\u200F\u202A-\u202E\u2060-\u2069]/;

export type ThemeName = (typeof THEME_NAMES)[number];
export type ParentNames = Record<Parent, string>;
export type NameError = 'empty' | 'tooLong' | 'duplicate';
export type NameErrors = Record<Parent, NameError | null>;

export const settingsSchema = z
  .object({
    parentAName: z.string(),
    parentBName: z.string(),
    targetMinutes: z.int().check(z.gte(MIN_TARGET_MINUTES), z.lte(MAX_TARGET_MINUTES)),
    theme: z.enum(THEME_NAMES),
    setupDone: z.boolean(),
    schemaVersion: z.literal(SCHEMA_VERSION),
  })
  .check(z.refine((settings) => !settings.setupDone || areNamesValid(getParentNames(settings))));

export type Settings = z.infer<typeof settingsSchema>;
type NameFields = { parentAName: string; parentBName: string };

export const DEFAULT_SETTINGS: Settings = {
  parentAName: '',
  parentBName: '',
  targetMinutes: 420,
  theme: 'warmDark',
  setupDone: false,
  schemaVersion: SCHEMA_VERSION,
};

export function getParentNames({ parentAName, parentBName }: NameFields): ParentNames {
  return { A: parentAName, B: parentBName };
}

export function toNameFields(names: ParentNames): NameFields {
  return { parentAName: names.A.trim(), parentBName: names.B.trim() };
}

/** Returns the form in which names are compared: trimmed, NFC and lower case. */
export function normalizeName(name: string): string {
  return name.trim().normalize().toLowerCase();
}

function validateNameLength(name: string): NameError | null {
  if (!VISIBLE_CHARACTER_PATTERN.test(name)) return 'empty';
  return [...name.trim()].length > MAX_NAME_LENGTH ? 'tooLong' : null;
}

/** Equal names are reported once, on `editedParent`. */
export function validateNames(names: ParentNames, editedParent: Parent = 'B'): NameErrors {
  const areEqual = normalizeName(names.A) === normalizeName(names.B);
  return mapParents(
    (parent) =>
      validateNameLength(names[parent]) ??
      (areEqual && parent === editedParent ? 'duplicate' : null),
  );
}

export function areNamesValid(names: ParentNames): boolean {
  const errors = validateNames(names);
  return errors.A === null && errors.B === null;
}

/** Returns `storedNames` with as many of `typedNames` as give a valid pair. */
export function mergeValidNames(storedNames: ParentNames, typedNames: ParentNames): ParentNames {
  const candidates = [
    typedNames,
    { A: typedNames.A, B: storedNames.B },
    { A: storedNames.A, B: typedNames.B },
  ];
  return candidates.find(areNamesValid) ?? storedNames;
}
