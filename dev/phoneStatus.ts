/** What the phone page knows about the chosen language pair. The panel shows it. */
import {z} from 'zod';
import {createStoredValue} from './storedValue';

const directionEnginesSchema = z.object({
  transcriber: z.string().nullable(),
  translator: z.string().nullable(),
  speaker: z.string().nullable(),
});

export const pairEnginesSchema = z.object({
  sideA: directionEnginesSchema,
  sideB: directionEnginesSchema,
  hasSampleDialogue: z.boolean(),
});

const phoneStatusSchema = pairEnginesSchema.extend({
  languageA: z.string(),
  languageB: z.string(),
  isSampleDialogueOn: z.boolean(),
});

export type PhoneStatus = z.infer<typeof phoneStatusSchema>;

export const phoneStatus = createStoredValue(
  'preview:status',
  phoneStatusSchema.nullable().catch(null),
);
