import type { TFunction } from 'i18next';
import { z } from 'zod';

import { findVatIdProblem } from '../own-id/vat-id';
import { normalizeVatId } from './party-key';

const MAX_NAME_LENGTH = 200;

/** Eleven digits for a company, sixteen characters for a person. */
const TAX_CODE_PATTERN = /^(\d{11}|[A-Z]{6}[A-Z\d]{10})$/;
const PHONE_PATTERN = /^\+?[\d\s()./-]{5,25}$/;

const toNullIfEmpty = (text: string) => (text === '' ? null : text);

function createOptionalField(
  isValid: (text: string) => boolean,
  message: string,
  normalize = (text: string) => text,
) {
  return z
    .string()
    .trim()
    .transform(normalize)
    .refine((text) => text === '' || isValid(text), message)
    .transform(toNullIfEmpty);
}

/** IDs that come from invoices are not the user's to correct, so they are not validated. */
export function createContactSchema(t: TFunction, { hasDocuments }: { hasDocuments: boolean }) {
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, t('contacts.form.errors.name'))
      .max(MAX_NAME_LENGTH, t('contacts.form.errors.nameLength')),
    vatId: createOptionalField(
      (text) => hasDocuments || findVatIdProblem(text) === null,
      t('contacts.form.errors.vatId'),
      normalizeVatId,
    ),
    taxCode: createOptionalField(
      (text) => hasDocuments || TAX_CODE_PATTERN.test(text),
      t('contacts.form.errors.taxCode'),
      (text) => text.replace(/\s/g, '').toUpperCase(),
    ),
    address: z.string().trim().transform(toNullIfEmpty),
    email: createOptionalField(
      (text) => z.email().safeParse(text).success,
      t('contacts.form.errors.email'),
    ),
    phone: createOptionalField((text) => PHONE_PATTERN.test(text), t('contacts.form.errors.phone')),
  });
}
