import type { ReactNode } from 'react';
import {
  MEDICATION_ROUTES,
  type MedicationRoute,
} from '../../domain/records/medication';
import { useFormatter } from '../../features/localisation/useFormatter';
import { SelectField } from '../../shared/ui/fields/SelectField';

type RouteFieldProps = {
  value: MedicationRoute;
  onChange: (route: MedicationRoute) => void;
};

/** A row for an unpadded card. */
export const RouteField = (props: RouteFieldProps): ReactNode => {
  const { t } = useFormatter();
  return (
    <SelectField
      {...props}
      label={t('medications.form.route')}
      options={MEDICATION_ROUTES.map(route => ({
        value: route,
        label: t(`vocabulary.route.${route}`),
      }))}
    />
  );
};
