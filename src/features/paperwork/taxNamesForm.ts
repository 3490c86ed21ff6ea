import { z } from 'zod/v3';
import { getTaxNameError, type TaxName } from '../../domain/paperwork/taxNames';

/** `texts[index]` is the typed text of `names[index]`. */
type TaxNamesFormValues = { texts: string[] };

export const createTaxNamesFormSchema = (
  names: readonly TaxName[],
): z.ZodType<TaxNamesFormValues> =>
  z.object({
    texts: z.array(z.string()).superRefine((texts, context) =>
      names.forEach(({ kind }, index) => {
        const message = getTaxNameError({ kind, text: texts[index] ?? '' });
        if (message !== undefined)
          context.addIssue({ code: 'custom', message, path: [index] });
      }),
    ),
  });
