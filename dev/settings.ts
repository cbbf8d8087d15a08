/** The panel's settings. The panel and the phone page share them through localStorage. */
import {z} from 'zod';
import {createStoredValue} from './storedValue';

const audioInputSchema = z
  .enum(['microphone', 'recording'])
  .catch('microphone');

const settingsSchema = z.object({
  inputA: audioInputSchema,
  inputB: audioInputSchema,
  /** "auto" is on while no real engine translates the chosen pair. */
  sampleDialogue: z.enum(['auto', 'on', 'off']).catch('auto'),
  network: z.enum(['online', 'offline']).catch('online'),
  serverMode: z
    .enum(['normal', 'slow', 'unreachable', 'refusing'])
    .catch('normal'),
  microphonePermission: z.enum(['granted', 'denied']).catch('granted'),
  colorScheme: z.enum(['system', 'light', 'dark']).catch('system'),
  screenSize: z.enum(['regular', 'small']).catch('regular'),
  fontScale: z.number().positive().catch(1),
  /** A BCP-47 tag, or "" for the browser's languages. */
  phoneLanguage: z.string().catch(''),
});

export type PreviewSettings = z.infer<typeof settingsSchema>;

export const previewSettings = createStoredValue(
  'preview:settings',
  settingsSchema.catch(() => settingsSchema.parse({})),
);

export function updateSettings(changes: Partial<PreviewSettings>): void {
  previewSettings.set({...previewSettings.get(), ...changes});
}

export function subscribeToSetting(
  name: keyof PreviewSettings,
  listener: () => void,
): () => void {
  let previousValue = previewSettings.get()[name];
  return previewSettings.subscribe(() => {
    const value = previewSettings.get()[name];
    if (value !== previousValue) {
      previousValue = value;
      listener();
    }
  });
}
