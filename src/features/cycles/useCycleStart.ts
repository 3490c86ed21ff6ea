import { useState } from 'react';
import {
  DEFAULT_TREATMENT_TYPE,
  type CycleStart,
} from '../../domain/cycles/nextCycle';
import { useServices } from '../../services/ServicesContext';
import { useToday } from '../clock/useClock';

/** State for a new cycle that starts today. Its id is made once, so a double tap saves one cycle. */
export const useCycleStart = (
  treatmentType = DEFAULT_TREATMENT_TYPE,
): [CycleStart, (start: CycleStart) => void] => {
  const { createId } = useServices();
  const today = useToday();
  return useState<CycleStart>(() => ({
    id: createId(),
    startDate: today,
    treatmentType,
  }));
};
