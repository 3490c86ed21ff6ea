import { useState, type ReactNode } from 'react';
import { useDispatch } from 'react-redux';
import { useToday } from '../../features/clock/useClock';
import { useFormatter } from '../../features/localisation/useFormatter';
import { setSharedVisit } from '../../features/sharing/sharedVisitSlice';
import { useUiState } from '../../features/store/store';
import {
  buildVisitShareText,
  hasVisitDetails,
} from '../../features/visits/visitShareText';
import { ShareSheet } from './ShareSheet';

export const VisitShareHost = (): ReactNode => {
  const formatter = useFormatter();
  const dispatch = useDispatch();
  const today = useToday();
  const requestedVisit = useUiState(state => state.sharedVisit.current);
  // Outlives the request, so that the text stays during the closing animation.
  const [displayedVisit, setDisplayedVisit] = useState(requestedVisit);
  if (requestedVisit !== null && requestedVisit !== displayedVisit)
    setDisplayedVisit(requestedVisit);

  return (
    displayedVisit && (
      <ShareSheet
        isOpen={requestedVisit !== null}
        onClose={() => dispatch(setSharedVisit(null))}
        hasDetails={hasVisitDetails(displayedVisit.visit)}
        buildText={includeDetails =>
          buildVisitShareText(formatter, displayedVisit, {
            includeDetails,
            today,
          })
        }
      />
    )
  );
};
