import { useNavigation } from '@react-navigation/native';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '../../features/data/useAction';
import { useFormatter } from '../../features/localisation/useFormatter';
import { useUnfinishedVisits } from '../../features/visits/useVisitQueries';
import { deleteVisitDraft } from '../../features/visits/visitDrafts';
import { Button } from '../../shared/ui/Button';
import { Notice } from '../../shared/ui/Notice';
import { useDiscardConfirmation } from '../../shared/ui/overlays/useDiscardConfirmation';

export const UnfinishedVisitNotice = (): ReactNode => {
  const { t, formatDate } = useFormatter();
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const runDelete = useAction(deleteVisitDraft);

  const discardDraft = async (visitId: string | undefined): Promise<void> => {
    if (await confirmDiscard()) await runDelete(visitId);
  };

  return useUnfinishedVisits().map(({ visitId, date }) => (
    <Notice
      key={visitId ?? 'new'}
      icon={FilePenLine}
      title={t('visits.draft.title')}
      message={t('visits.draft.message', {
        date: formatDate(date, 'weekdayDayMonth'),
      })}
      style={styles.notice}
    >
      <Button
        variant="link"
        label={t('visits.draft.continue')}
        onPress={() => navigation.navigate('VisitForm', { visitId })}
      />
      <Button
        variant="link"
        label={t('common.discard.confirm')}
        onPress={() => discardDraft(visitId)}
      />
    </Notice>
  ));
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: 12, paddingBottom: 4 },
});
