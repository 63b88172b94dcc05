import type { ReactElement } from 'react';

import { PALETTES } from '../src/ui/theme/palettes';
import { FONT_FAMILY } from '../src/ui/theme/typography';
import { SCENARIOS } from './scenarios/scenarios';

const { background, accent } = PALETTES.warmDark;

/** Shown when `?scenario=` is empty or unknown. */
export function ScenarioIndex(): ReactElement {
  return (
    <nav style={{ flex: 1, overflow: 'auto', padding: 16, background, fontFamily: FONT_FAMILY }}>
      {Object.keys(SCENARIOS).map((name) => (
        <a
          key={name}
          href={`?scenario=${name}`}
          style={{ display: 'block', padding: 6, color: accent }}
        >
          {name}
        </a>
      ))}
    </nav>
  );
}
