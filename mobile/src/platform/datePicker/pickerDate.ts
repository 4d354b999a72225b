// The native pickers work with instants in the device's time zone.

/** Returns the start of `date` (`YYYY-MM-DD`) in the device's time zone. */
export function parsePickerDate(date: string): Date {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day);
}

/** Returns the date (`YYYY-MM-DD`) of `instant` in the device's time zone. */
export function formatPickerDate(instant: Date): string {
  return [instant.getFullYear(), instant.getMonth() + 1, instant.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}
