import { z } from 'zod/v3';
import { createDeleteChange, type Change } from '../../domain/records/changes';
import type { Tables } from '../../services/storage/repository';
import type { LocalDate } from '../../shared/dates/localDate';
import type { Action } from '../data/action';
import { mergeDraftRows, selectStoredRows } from './mergeDraftRows';
import {
  isBlankPrescription,
  visitFormShape,
  type VisitFormValues,
} from './visitFormValues';

const visitDraftSchema = z.object({
  /** The stored visit being edited; absent for a new visit. */
  visitId: z.string().optional(),
  changedValues: visitFormShape.partial(),
  /** The stored rows that the edits were made to. */
  baseRows: visitFormShape
    .pick({ embryos: true, prescriptions: true, costLines: true })
    .optional(),
});

export type VisitDraft = z.infer<typeof visitDraftSchema>;

const getDraftId = (visitId = 'new'): string => `visit/${visitId}`;

/**
 * Returns null when `formValues` equal `initialValues`. A draft holds only the fields that differ,
 * so that restoring it does not undo an edit made on another screen in the meantime.
 */
export const createVisitDraft = (
  visitId: string | undefined,
  formValues: VisitFormValues,
  initialValues: VisitFormValues,
): VisitDraft | null => {
  // Expanding the section adds a blank row, which is not an edit.
  const values = {
    ...formValues,
    prescriptions: formValues.prescriptions.filter(
      row => !isBlankPrescription(row),
    ),
  };
  const changedNames = visitFormShape
    .keyof()
    .options.filter(
      name =>
        JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]),
    );
  if (changedNames.length === 0) return null;
  // A new visit keeps its date when it is restored on a later day.
  if (visitId === undefined) changedNames.push('date');
  return {
    visitId,
    changedValues: Object.fromEntries(
      changedNames.map(name => [name, values[name]]),
    ),
    baseRows: selectStoredRows(initialValues),
  };
};

/** Keeps the rows that were added, edited or deleted on another screen after `draft` was written. */
export const rebaseVisitDraft = (
  draft: VisitDraft,
  currentValues: VisitFormValues,
): VisitDraft =>
  draft.baseRows
    ? {
        visitId: draft.visitId,
        changedValues: mergeDraftRows(
          draft.baseRows,
          draft.changedValues,
          currentValues,
        ),
      }
    : draft;

export const createDraftDeleteChange = (visitId: string | undefined): Change =>
  createDeleteChange('drafts', getDraftId(visitId));

export const saveVisitDraft: Action<VisitDraft> = ({ repository }, draft) =>
  repository.drafts.save({ id: getDraftId(draft.visitId), value: draft });

export const deleteVisitDraft: Action<string | undefined> = (
  { repository },
  visitId,
) => repository.commit([createDraftDeleteChange(visitId)]);

/** A draft that does not fit the current form, such as one from an older version, reads as null. */
export const readVisitDraft = async (
  { drafts }: Tables<'drafts'>,
  visitId: string | undefined,
): Promise<VisitDraft | null> => {
  const row = await drafts.get(getDraftId(visitId));
  return visitDraftSchema.safeParse(row?.value).data ?? null;
};

export type UnfinishedVisit = { visitId: string | undefined; date: LocalDate };

export const readUnfinishedVisits = async ({
  drafts,
  visits,
}: Tables<'drafts' | 'visits'>): Promise<UnfinishedVisit[]> => {
  const unfinishedVisits: UnfinishedVisit[] = [];
  for (const { value } of await drafts.list()) {
    const draft = visitDraftSchema.safeParse(value).data;
    if (draft === undefined) continue;
    const { visitId, changedValues } = draft;
    const visit = visitId === undefined ? undefined : await visits.get(visitId);
    const date = changedValues.date ?? visit?.date;
    if (date !== undefined) unfinishedVisits.push({ visitId, date });
  }
  return unfinishedVisits;
};
