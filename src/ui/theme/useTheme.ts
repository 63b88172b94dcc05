import { useAppState } from '../AppContext';
import { PALETTES, type Palette } from './palettes';

export function useTheme(): Palette {
  return PALETTES[useAppState((state) => state.settings.theme)];
}
