import Pill from 'lucide-react-native/icons/pill';
import { Fragment, type ReactNode } from 'react';
import { getCycleDay } from '../../domain/cycles/cycleDay';
import { getCycleDoseRange } from '../../domain/doses/cycleCourses';
import type { Cycle } from '../../domain/records/cycle';
import { useToday } from '../../features/clock/useClock';
import { useCycleCourses } from '../../features/doses/useDoses';
import { useFormatter } from '../../features/localisation/useFormatter';
import { AppText } from '../../shared/ui/AppText';
import { Card, CardSection, Divider } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { SpacedRow } from '../../shared/ui/layout';
import { QueryContent } from '../../shared/ui/QueryContent';
import { CourseBar } from './CourseBar';

type CycleDosesProps = { cycle: Cycle };

/** Each course as a bar across the cycle's days. It does not scroll. */
export const CycleDoses = ({ cycle }: CycleDosesProps): ReactNode => {
  const { t } = useFormatter();
  const dayCount = getCycleDay(cycle, getCycleDoseRange(cycle, useToday()).to);
  return (
    <QueryContent query={useCycleCourses(cycle)}>
      {courses =>
        courses.length === 0 ? (
          <Card>
            <EmptyState
              icon={Pill}
              title={t('doses.cycle.emptyTitle')}
              message={t('doses.cycle.emptyMessage')}
            />
          </Card>
        ) : (
          <Card unpadded>
            <CardSection aria-hidden>
              <SpacedRow>
                {[1, dayCount].map((day, index) => (
                  <AppText key={index} variant="caption" color="muted">
                    {t('vocabulary.cycleDay', { day })}
                  </AppText>
                ))}
              </SpacedRow>
            </CardSection>
            {courses.map(course => (
              <Fragment key={course.medication.id}>
                <Divider />
                <CourseBar course={course} dayCount={dayCount} />
              </Fragment>
            ))}
            <Divider />
            <CardSection aria-hidden>
              <AppText variant="caption" color="muted">
                {t('doses.cycle.legend')}
              </AppText>
            </CardSection>
          </Card>
        )
      }
    </QueryContent>
  );
};
