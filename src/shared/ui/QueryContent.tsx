import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../theme/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

type QueryContentProps<Data> = {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
};

/** Renders the loading and error states of `query`, and `children` once it has data. */
export const QueryContent = <Data,>({
  query,
  children,
}: QueryContentProps<Data>): ReactNode => {
  const { t } = useTranslation();
  const colors = useColors();
  if (query.data !== undefined) return children(query.data);
  if (!query.isError)
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
        style={styles.indicator}
      />
    );
  return (
    <EmptyState
      icon={CircleAlert}
      title={t('common.loadFailed')}
      message={t('common.recordsUnchanged')}
    >
      <Button label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  );
};

const styles = StyleSheet.create({ indicator: { padding: 32 } });
