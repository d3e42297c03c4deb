// ICU lists these zones under names that the IANA database has since replaced.
const CURRENT_ZONE_IDS: Record<string, string> = {
  'America/Godthab': 'America/Nuuk',
  'Asia/Calcutta': 'Asia/Kolkata',
  'Asia/Katmandu': 'Asia/Kathmandu',
  'Asia/Rangoon': 'Asia/Yangon',
  'Asia/Saigon': 'Asia/Ho_Chi_Minh',
  'Europe/Kiev': 'Europe/Kyiv',
};

let cachedZones: { id: string; name: string }[] | undefined;

function getZoneName(timeZone: string): string {
  const parts = Intl.DateTimeFormat('en-GB', {
    timeZone,
    timeZoneName: 'longGeneric',
  }).formatToParts();
  return parts.find(part => part.type === 'timeZoneName')?.value ?? timeZone;
}

/** The app cannot build this list, because Hermes has no `Intl.supportedValuesOf`. */
export async function listTimeZones() {
  cachedZones ??= Intl.supportedValuesOf('timeZone')
    .map(id => CURRENT_ZONE_IDS[id] ?? id)
    .filter(id => id !== 'UTC')
    .sort()
    .map(id => ({ id, name: getZoneName(id) }));
  return {
    items: [{ id: 'UTC', name: 'Coordinated Universal Time' }, ...cachedZones],
  };
}
