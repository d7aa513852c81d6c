import * as v from 'valibot';
import {CurrencySchema, DaySchema, TimeOfDaySchema} from './schemas';
import {programOf} from './sites';

/** The settings that follow the holder to a new phone. */
export const PreferencesSchema = v.object({
  homeCurrency: CurrencySchema,
  state: v.optional(
    v.pipe(
      v.string(),
      v.check(code => programOf(code) !== undefined),
    ),
  ),
  reminderTime: TimeOfDaySchema,
  offsetsEnabled: v.object({
    d30: v.boolean(),
    d7: v.boolean(),
    d1: v.boolean(),
    d0: v.boolean(),
  }),
});

export const SettingsSchema = v.object({
  ...PreferencesSchema.entries,
  plusUnlocked: v.boolean(),
  plusReceiptId: v.optional(v.string()),
  diagnosticsEnabled: v.boolean(),
  installId: v.string(),
  onboarded: v.boolean(),
  permissionAsked: v.boolean(),
  pausingExplained: v.boolean(),
  /** How many damaged records the holder has been told about. */
  setAsideSeen: v.number(),
  lastExportOn: v.optional(DaySchema),
});

export type Preferences = v.InferOutput<typeof PreferencesSchema>;
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const startingSettings = (
  homeCurrency: string,
  installId: string,
): Settings => ({
  homeCurrency,
  reminderTime: '09:00',
  offsetsEnabled: {d30: true, d7: true, d1: true, d0: true},
  plusUnlocked: false,
  diagnosticsEnabled: true,
  installId,
  onboarded: false,
  permissionAsked: false,
  pausingExplained: false,
  setAsideSeen: 0,
});

export const preferencesOf = (settings: Settings): Preferences =>
  v.parse(PreferencesSchema, settings);
