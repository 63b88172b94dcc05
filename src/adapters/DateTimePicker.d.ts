import type { AppDependencies } from '../ports';

/** Implemented by DateTimePicker.ios.tsx and DateTimePicker.android.tsx. */
export const DateTimePicker: AppDependencies['DateTimePicker'];
