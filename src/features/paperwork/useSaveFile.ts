import { useRef } from 'react';
import type { OutputFile } from '../../services/files/fileService';
import { useServices } from '../../services/ServicesContext';
import type { Repository } from '../../services/storage/repository';
import { useDataAccess } from '../data/DataContext';
import { useFormatter } from '../localisation/useFormatter';
import { useShowToast } from '../toasts/useShowToast';

type FileReader = (repository: Repository) => Promise<OutputFile>;

/**
 * Returns a function that offers a file in the system's save dialog and reports the result.
 * It is not an action, because an open dialog would block the queue and with it dose logging.
 */
export const useSaveFile = (): ((readFile: FileReader) => Promise<void>) => {
  const { t } = useFormatter();
  const { files } = useServices();
  const { repository } = useDataAccess();
  const showToast = useShowToast();
  const isSaving = useRef(false);
  return async readFile => {
    if (isSaving.current) return;
    isSaving.current = true;
    try {
      const result = await files.saveFile(await readFile(repository));
      if (result === 'saved') showToast({ message: t('paperwork.file.saved') });
    } catch {
      showToast({ message: t('paperwork.file.failed'), isError: true });
    } finally {
      isSaving.current = false;
    }
  };
};
