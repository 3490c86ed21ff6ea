import type { VisitFormValues } from './visitFormValues';

/** The lists whose rows can also change on other screens. */
type VisitRows = Pick<
  VisitFormValues,
  'embryos' | 'prescriptions' | 'costLines'
>;

/** Omits the blank cost line that a visit without expenses opens with. */
export const selectStoredRows = ({
  embryos,
  prescriptions,
  costLines,
}: VisitFormValues): VisitRows => ({
  embryos,
  prescriptions,
  costLines: costLines.filter(({ amount }) => amount !== ''),
});

/** A three-way merge by id. Where both sides changed a field, `draftRows` takes precedence. */
const mergeRows = <Row extends { id: string }>(
  baseRows: readonly Row[],
  draftRows: readonly Row[],
  currentRows: readonly Row[],
): Row[] => [
  ...draftRows.flatMap(draftRow => {
    const baseRow = baseRows.find(({ id }) => id === draftRow.id);
    if (!baseRow) return [draftRow];
    const edits = Object.entries(draftRow).filter(
      ([field, value]) => value !== baseRow[field as keyof Row],
    );
    const currentRow = currentRows.find(({ id }) => id === draftRow.id);
    if (currentRow) return [{ ...currentRow, ...Object.fromEntries(edits) }];
    return edits.length > 0 ? [draftRow] : [];
  }),
  ...currentRows.filter(row => !baseRows.some(({ id }) => id === row.id)),
];

/** Reapplies the row edits in `changedValues`, which were made to `baseRows`, to the rows of `currentValues`. */
export const mergeDraftRows = (
  baseRows: VisitRows,
  changedValues: Partial<VisitFormValues>,
  currentValues: VisitFormValues,
): Partial<VisitFormValues> => {
  const { embryos, prescriptions, costLines } = changedValues;
  const currentRows = selectStoredRows(currentValues);
  const mergedCostLines =
    costLines &&
    mergeRows(baseRows.costLines, costLines, currentRows.costLines);
  return {
    ...changedValues,
    ...(embryos && {
      embryos: mergeRows(baseRows.embryos, embryos, currentRows.embryos),
    }),
    ...(prescriptions && {
      prescriptions: mergeRows(
        baseRows.prescriptions,
        prescriptions,
        currentRows.prescriptions,
      ),
    }),
    ...(mergedCostLines && {
      // The form requires at least one cost line.
      costLines:
        mergedCostLines.length > 0 ? mergedCostLines : currentValues.costLines,
    }),
  };
};
