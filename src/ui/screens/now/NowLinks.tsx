import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ChartGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { memo, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenProps } from '../../routes';

const LINKS = [
  { route: 'Totals', icon: ChartColumn },
  { route: 'Timeline', icon: ChartGantt },
  { route: 'Settings', icon: SettingsIcon },
] as const;

export const NowLinks = memo(function NowLinks({
  navigation,
}: Pick<ScreenProps<'Now'>, 'navigation'>): ReactElement {
  const { isSingleColumn } = useLayout();
  return (
    <Row>
      {LINKS.map(({ route, icon }) => (
        <Button
          key={route}
          label={route}
          icon={icon}
          variant="quiet"
          isStacked={!isSingleColumn}
          textVariant="label"
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </Row>
  );
});
