import { useNavigation } from '@react-navigation/native';
import { Fragment, memo, useState, type ReactNode } from 'react';
import { useFormatter } from '../../features/localisation/useFormatter';
import { formatPastCourseDates } from '../../features/medications/courseWording';
import { usePastMedications } from '../../features/medications/useMedications';
import { Button } from '../../shared/ui/Button';
import { Card, Divider } from '../../shared/ui/Card';
import { QueryContent } from '../../shared/ui/QueryContent';
import { MedicationRow } from './MedicationRow';

const FIRST_PAGE_SIZE = 4;
const PAGE_SIZE = 20;

export const PastMedications = memo((): ReactNode => {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  // The extra row shows whether there is another page.
  const query = usePastMedications(visibleCount + 1);
  return (
    <QueryContent query={query}>
      {medications =>
        medications.length > 0 && (
          <Card unpadded caption={t('medications.past.title')}>
            {medications.slice(0, visibleCount).map((medication, index) => (
              <Fragment key={medication.id}>
                <MedicationRow
                  medication={medication}
                  status={formatPastCourseDates(formatter, medication)}
                  button={{
                    label: t('medications.past.useAgain'),
                    onPress: () =>
                      navigation.navigate('MedicationForm', {
                        templateId: medication.id,
                      }),
                  }}
                />
                {index < medications.length - 1 && <Divider />}
              </Fragment>
            ))}
            {medications.length > visibleCount && (
              <Button
                variant="link"
                label={t('medications.past.showMore')}
                onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
              />
            )}
          </Card>
        )
      }
    </QueryContent>
  );
});
