import type { OutputFile } from '../../services/files/fileService';
import { useServices } from '../../services/ServicesContext';
import type { Repository } from '../../services/storage/repository';
import { useProgress } from '../backup/useProgress';
import { useDataAccess } from '../data/DataContext';
import { useFormatter } from '../localisation/useFormatter';
import { useShowToast } from '../toasts/useShowToast';

type FileReader = (repository: Repository) => Promise<OutputFile>;

type FileSaver = {
  isSaving: boolean;
  saveFile: (readFile: FileReader) => Promise<void>;
};

/**
 * `saveFile` offers a file in the system's save dialog and reports the result.
 * It is not an action, because an open dialog would block the queue and with it dose logging.
 */
export const useSaveFile = (): FileSaver => {
  const { t } = useFormatter();
  const { files } = useServices();
  const { repository } = useDataAccess();
  const showToast = useShowToast();
  const { fraction, runTask } = useProgress();
  const saveFile: FileSaver['saveFile'] = readFile =>
    runTask(async () => {
      try {
        const result = await files.saveFile(await readFile(repository));
        if (result === 'saved')
          showToast({ message: t('paperwork.file.saved') });
      } catch {
        showToast({ message: t('paperwork.file.failed'), isError: true });
      }
    });

  return { isSaving: fraction !== null, saveFile };
};
