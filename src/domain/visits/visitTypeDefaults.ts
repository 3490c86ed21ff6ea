import type { StandardProcedure, VisitType } from '../records/visit';

/** The procedures listed first for each type. None is selected by default. */
export const USUAL_PROCEDURES: Record<VisitType, readonly StandardProcedure[]> =
  {
    consult: ['ultrasound', 'amh', 'hsg', 'semenAnalysis', 'hormoneTest'],
    monitoring: ['ultrasound', 'hormoneTest', 'injection'],
    retrieval: [
      'eggRetrieval',
      'spermCollection',
      'conventionalIvf',
      'icsi',
      'embryoCulture',
      'freezing',
      'timeLapse',
    ],
    transfer: [
      'frozenTransfer',
      'freshTransfer',
      'assistedHatching',
      'seet',
      'lutealSupport',
    ],
    insemination: [
      'insemination',
      'spermCollection',
      'ultrasound',
      'injection',
      'lutealSupport',
    ],
    bloodTest: ['hormoneTest', 'pregnancyTest', 'amh'],
    other: ['injection'],
  };

export const VISIT_SECTIONS = [
  'prescriptions',
  'appointment',
  'note',
  'resultTexts',
  'eggs',
  'embryos',
] as const;
export type VisitSection = (typeof VISIT_SECTIONS)[number];

/** The sections that are shown expanded, above the cost, for each type. */
export const USUAL_SECTIONS: Record<VisitType, readonly VisitSection[]> = {
  consult: ['note'],
  monitoring: ['resultTexts'],
  retrieval: ['eggs', 'embryos'],
  transfer: ['embryos'],
  insemination: [],
  bloodTest: ['resultTexts'],
  other: ['note'],
};
