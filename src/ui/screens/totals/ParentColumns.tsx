import type { ReactElement, ReactNode } from 'react';

import { PARENTS, type Parent } from '../../../domain/session';
import { ParentLegend } from '../../components/ParentLegend';
import { Row } from '../../components/Row';
import { SpokenGroup } from '../../components/SpokenGroup';
import { useLayout } from '../../hooks/useLayout';
import { useParentNames } from '../../hooks/useParentNames';
import { SPACING } from '../../theme/metrics';

interface ParentColumnsProps {
  getSpokenValue(parent: Parent): string;
  renderValue(parent: Parent): ReactNode;
}

/** One value for each parent. Stacked values carry the name, as the legend no longer lines up. */
export function ParentColumns({ getSpokenValue, renderValue }: ParentColumnsProps): ReactElement {
  const names = useParentNames();
  const { isSingleColumn } = useLayout();
  return (
    <Row gap={SPACING.card}>
      {PARENTS.map((parent) => (
        <SpokenGroup
          key={parent}
          label={`${names[parent]}, ${getSpokenValue(parent)}`}
          style={isSingleColumn && { paddingTop: SPACING.small }}
        >
          {isSingleColumn && <ParentLegend parent={parent} variant="bodyStrong" />}
          {renderValue(parent)}
        </SpokenGroup>
      ))}
    </Row>
  );
}
