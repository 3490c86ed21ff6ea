import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { SpacedRow } from '../layout';

type ChartHeaderProps = {
  title: string;
  unit: string | null;
  /** A legend or the latest value. */
  children?: ReactNode;
};

export const ChartHeader = ({
  title,
  unit,
  children,
}: ChartHeaderProps): ReactNode => (
  <SpacedRow>
    <AppText weight="medium">
      {title}
      {unit !== null && (
        <AppText variant="caption" color="muted">
          {`  ${unit}`}
        </AppText>
      )}
    </AppText>
    {children}
  </SpacedRow>
);
