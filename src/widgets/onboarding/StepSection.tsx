import type { ReactNode } from 'react';
import { AppText } from '../../shared/ui/AppText';
import { CardSection } from '../../shared/ui/Card';

type StepSectionProps = {
  title: string;
  message: string;
  children?: ReactNode;
};

export const StepSection = ({
  title,
  message,
  children,
}: StepSectionProps): ReactNode => (
  <CardSection>
    <AppText role="heading" variant="heading">
      {title}
    </AppText>
    <AppText variant="label" color="muted">
      {message}
    </AppText>
    {children}
  </CardSection>
);
