import type { TFunction } from 'i18next';
import { z } from 'zod';

import { findVatIdProblem } from './vat-id';

/** An empty `vatId` is valid and removes the stored one. */
export function createOwnVatIdSchema(t: TFunction) {
  return z.object({
    vatId: z
      .string()
      .trim()
      .superRefine((vatId, context) => {
        const problem = vatId ? findVatIdProblem(vatId) : null;
        if (problem) context.addIssue(t(`settings.vatId.problems.${problem}`));
      }),
  });
}
