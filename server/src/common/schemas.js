import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 50;
const MAX_PAGE_SIZE = 100;

export const idSchema = z.guid().toLowerCase();

export const dateSchema = z.iso
  .date({ abort: true })
  .refine(
    (date) => date >= '1900-01-01' && date < '3000-01-01',
    'Expected a year from 1900 to 2999',
  );

export const dateRangeQuerySchema = z.object({ startDate: dateSchema, endDate: dateSchema });

export const timeSchema = z.iso.time({ precision: -1, abort: true });

/** Serialises a Date in a response. */
export const instantSchema = z.preprocess(
  (instant) => instant?.toISOString(),
  z.string().meta({ format: 'date-time' }),
);

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

/** Accepts national and international forms, and outputs E.164. */
export const phoneSchema = z
  .string()
  .max(40)
  .transform((text, context) => {
    const phoneNumber = parsePhoneNumberFromString(text, 'NZ');
    if (!phoneNumber?.isValid()) {
      context.addIssue('Expected a phone number with its area or mobile prefix');
      return z.NEVER;
    }
    if (phoneNumber.ext) {
      context.addIssue('Expected a phone number without an extension');
      return z.NEVER;
    }
    return phoneNumber.number;
  });

const createTextSchema = (normaliseWhitespace, maxLength) =>
  z
    .string()
    .overwrite((text) => normaliseWhitespace(text.toWellFormed().normalize()).trim())
    .max(maxLength)
    .refine((text) => !/[^\P{Cc}\n\t]/u.test(text), 'Expected text without control characters');

export const createLineSchema = (maxLength) =>
  createTextSchema((text) => text.replace(/\s+/g, ' '), maxLength);

export const createMultilineSchema = (maxLength) =>
  createTextSchema((text) => text.replace(/\r\n?/g, '\n'), maxLength);

/** A sorted array without duplicates. */
export const createSetSchema = (itemSchema) =>
  z.array(itemSchema).overwrite((items) => [...new Set(items)].sort());

export const pageQuerySchema = z.object({
  cursor: z.string().max(1000).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});

export const createPageSchema = (id, itemSchema, extraFields = {}) =>
  z
    .object({ items: z.array(itemSchema), nextCursor: z.string().nullable(), ...extraFields })
    .meta({ id });

export const errorSchema = z
  .object({
    statusCode: z.int(),
    code: z.string(),
    message: z.string(),
    errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
  })
  .meta({ id: 'Error' });
