import {z} from 'zod';

const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Use HH:MM, as in 23:00.');

// Making a formatter costs a hundred times what using one does.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat('en-GB', {
      timeZone,
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatters.set(key, formatter);
  return formatter;
}

function isTimeZone(name: string): boolean {
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}

export const notificationSettingsSchema = z.object({
  enabled: z.boolean(),
  quietHours: z
    .object({start: clockTimeSchema, end: clockTimeSchema})
    .refine(({start, end}) => start !== end, 'Quiet hours must start and end at different times.')
    .nullable(),
  timeZone: z.string().max(64).refine(isTimeZone, 'Use an IANA time zone, as in Asia/Tokyo.'),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

/** Quiet hours include their start, exclude their end, and may cross midnight. */
export function isQuietTime(
  {quietHours, timeZone}: Pick<NotificationSettings, 'quietHours' | 'timeZone'>,
  at: Date,
): boolean {
  if (!quietHours) {
    return false;
  }
  const {start, end} = quietHours;
  const time = formatterFor(timeZone).format(at);
  return start < end ? time >= start && time < end : time >= start || time < end;
}
