import FileDown from 'lucide-react-native/icons/file-down';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  MAX_TAX_ROW_COUNT,
  selectTaxFileLayout,
} from '../../domain/paperwork/taxFile';
import {
  isInvalidTaxName,
  listTaxNames,
} from '../../domain/paperwork/taxNames';
import { useFormatter } from '../../features/localisation/useFormatter';
import {
  getLegalNames,
  readTaxFile,
  type TaxYear,
} from '../../features/paperwork/taxSheet';
import { useSaveFile } from '../../features/paperwork/useSaveFile';
import { useSettings } from '../../features/settings/useSettings';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Notice } from '../../shared/ui/Notice';
import { FormSheet } from '../../shared/ui/overlays/FormSheet';
import { TaxNamesForm } from './TaxNamesForm';

type TaxFileControlsProps = { taxYear: TaxYear };

export const TaxFileControls = ({
  taxYear,
}: TaxFileControlsProps): ReactNode => {
  const { t } = useFormatter();
  const { saveFile } = useSaveFile();
  const [namesSheet, setNamesSheet] = useState({
    isOpen: false,
    savesFile: false,
  });
  const names = listTaxNames(
    taxYear.includedExpenses,
    getLegalNames(useSettings()),
  );
  const layout = selectTaxFileLayout(taxYear);

  const saveTaxFile = (): Promise<void> =>
    saveFile(tables => readTaxFile(tables, taxYear.range));
  const requestTaxFile = (): void => {
    if (names.some(isInvalidTaxName))
      setNamesSheet({ isOpen: true, savesFile: true });
    else saveTaxFile();
  };

  return (
    <>
      {layout !== 'itemised' && (
        <Notice
          variant={layout === 'grouped' ? 'info' : 'error'}
          message={t(`paperwork.tax.layout.${layout}`, {
            max: MAX_TAX_ROW_COUNT,
          })}
        />
      )}
      <Button
        variant="primary"
        icon={FileDown}
        label={t('paperwork.tax.saveFile')}
        disabled={layout === 'tooManyRows'}
        onPress={requestTaxFile}
      />
      <View>
        <AppText variant="caption" color="muted">
          {t('paperwork.tax.pasteHint')}
        </AppText>
        <Button
          variant="link"
          label={t('paperwork.names.title')}
          onPress={() => setNamesSheet({ isOpen: true, savesFile: false })}
        />
      </View>
      <FormSheet
        title={t('paperwork.names.title')}
        isOpen={namesSheet.isOpen}
        onClose={() => setNamesSheet({ ...namesSheet, isOpen: false })}
      >
        {({ onDirtyChange, onDone }) => (
          <TaxNamesForm
            initialNames={names}
            submitLabel={t(
              namesSheet.savesFile
                ? 'paperwork.names.saveAndContinue'
                : 'common.save',
            )}
            onDirtyChange={onDirtyChange}
            onDone={() => {
              onDone();
              if (namesSheet.savesFile) saveTaxFile();
            }}
          />
        )}
      </FormSheet>
    </>
  );
};
