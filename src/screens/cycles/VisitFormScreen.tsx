import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';
import { useFormatter } from '../../features/localisation/useFormatter';
import type { RouteProps } from '../../features/navigation/routes';
import { useVisitFormData } from '../../features/visits/visitFormData';
import { EmptyState } from '../../shared/ui/EmptyState';
import { QueryContent } from '../../shared/ui/QueryContent';
import { Screen } from '../../shared/ui/screen/Screen';
import { ShareVisitButton } from '../../widgets/visitForm/ShareVisitButton';
import { VisitForm } from '../../widgets/visitForm/VisitForm';
import { VisitFormProvider } from '../../widgets/visitForm/VisitFormProvider';

export const VisitFormScreen = ({
  route: { params = {} },
}: RouteProps<'VisitForm'>): ReactNode => {
  const { t } = useFormatter();
  const query = useVisitFormData(params);
  const title =
    params.visitId === undefined ? t('visits.newTitle') : t('visits.editTitle');

  if (!query.data)
    return (
      <Screen title={title}>
        <QueryContent query={query}>
          {() => <EmptyState icon={CalendarX} title={t('visits.deleted')} />}
        </QueryContent>
      </Screen>
    );

  return (
    // The key resets the form when its restored draft is discarded.
    <VisitFormProvider
      key={query.data.draft ? 'draft' : query.data.initialValues.id}
      data={query.data}
    >
      <Screen title={title} headerActions={<ShareVisitButton />}>
        <VisitForm onDraftDiscarded={query.refetch} />
      </Screen>
    </VisitFormProvider>
  );
};
