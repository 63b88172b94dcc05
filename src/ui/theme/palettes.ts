import type { Parent } from '../../domain/session';
import type { ThemeName } from '../../domain/settings';

export interface ParentColors {
  accent: string;
  tint: string;
  barFill: string;
}

export interface Palette {
  colorScheme: 'dark' | 'light';
  /** The colour of the icons in the status and navigation bars. */
  systemBarStyle: 'dark' | 'light';
  background: string;
  surface: string;
  surfaceRaised: string;
  border: string;
  text: string;
  textMuted: string;
  danger: string;
  dangerTint: string;
  /** For controls that belong to neither parent. */
  accent: string;
  onAccent: string;
  scrim: string;
  parents: Record<Parent, ParentColors>;
}

export const PALETTES: Record<ThemeName, Palette> = {
  warmDark: {
    colorScheme: 'dark',
    systemBarStyle: 'light',
    background: '#16100C',
    surface: '#231A14',
    surfaceRaised: '#33261D',
    border: '#463528',
    text: '#F1E1CC',
    textMuted: '#BBA48C',
    danger: '#F2957F',
    dangerTint: '#3D1D16',
    accent: '#EBB067',
    onAccent: '#1E1208',
    scrim: '#080503B8',
    parents: {
      A: { accent: '#EBB067', tint: '#3A2814', barFill: '#6E4B21' },
      B: { accent: '#E3A0AC', tint: '#3A2127', barFill: '#6C3F49' },
    },
  },
  warmLight: {
    colorScheme: 'light',
    systemBarStyle: 'dark',
    background: '#F6ECDD',
    surface: '#FDF7EC',
    surfaceRaised: '#EDDFCA',
    border: '#DCC9AE',
    text: '#33231A',
    textMuted: '#6C5543',
    danger: '#A3301A',
    dangerTint: '#F8DCD2',
    accent: '#85490A',
    onAccent: '#FDF7EC',
    scrim: '#33231A70',
    parents: {
      A: { accent: '#85490A', tint: '#F7DFB6', barFill: '#EDC280' },
      B: { accent: '#8F3A50', tint: '#F6DADC', barFill: '#E9B3BC' },
    },
  },
};
