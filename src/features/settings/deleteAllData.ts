import { createClearChange } from '../../domain/records/changes';
import { TABLE_NAMES } from '../../domain/records/tables';
import type { Action } from '../data/action';
import {
  createMarkerChange,
  finishPendingOperations,
} from './pendingOperations';

export const deleteAllData: Action = async context => {
  await context.repository.commit([
    ...TABLE_NAMES.map(createClearChange),
    createMarkerChange('replaceSecureSettings'),
    createMarkerChange('cancelReminders'),
    createMarkerChange('removeTemporaryFiles'),
    createMarkerChange('vacuumDatabase'),
  ]);
  await finishPendingOperations(context);
};
