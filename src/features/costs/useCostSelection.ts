import { useDispatch } from 'react-redux';
import { useUiState } from '../store/store';
import { updateCostSelection, type CostSelection } from './costPeriodSlice';

type CostSelectionState = {
  selection: CostSelection;
  updateSelection: (update: Partial<CostSelection>) => void;
};

export const useCostSelection = (): CostSelectionState => {
  const dispatch = useDispatch();
  return {
    selection: useUiState(state => state.costPeriod),
    updateSelection: update => dispatch(updateCostSelection(update)),
  };
};
