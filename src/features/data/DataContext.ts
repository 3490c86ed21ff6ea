import { createContext } from 'react';
import type { Repository } from '../../services/storage/repository';
import { useRequiredContext } from '../../shared/hooks/useRequiredContext';
import type { ActionQueue } from './actionQueue';

type DataAccess = { repository: Repository; actionQueue: ActionQueue };

export const DataContext = createContext<DataAccess | null>(null);

export const useDataAccess = (): DataAccess =>
  useRequiredContext(DataContext, 'DataContext');
