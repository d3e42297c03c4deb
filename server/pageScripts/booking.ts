// The server renders every view of the slot picker. This script asks for the one in the
// guest's zone, and swaps it in place so that what the guest typed is kept.

let latestUrl: URL | undefined;

function getZoneSelect(): HTMLSelectElement | null {
  return document.querySelector('#timeZone');
}

/** The browser lists the zones, which would otherwise be most of the page's size. */
function addZoneOptions(): void {
  const select = getZoneSelect();
  if (select) {
    const selectedZone = select.value;
    const zones = new Set([
      selectedZone,
      ...Intl.supportedValuesOf('timeZone'),
    ]);
    select.replaceChildren(
      ...[...zones]
        .sort()
        .map(zone => new Option(zone.replace(/_/g, ' '), zone)),
    );
    select.value = selectedZone;
  }
}

function showChosenTime(): void {
  const input = document.querySelector<HTMLElement>('[name=start]:checked');
  document
    .querySelector('#chosen-time')
    ?.replaceChildren(input?.dataset.summary ?? '');
}

async function fetchPicker(url: URL): Promise<Element | null> {
  const response = await fetch(url, { headers: { Accept: 'text/html' } });
  return new DOMParser()
    .parseFromString(await response.text(), 'text/html')
    .querySelector('#picker');
}

async function loadPicker(url: URL): Promise<void> {
  latestUrl = url;
  document.querySelector('#picker')?.setAttribute('aria-busy', 'true');
  const picker = await fetchPicker(url).catch(() => null);
  if (url !== latestUrl) {
    return;
  }
  document.querySelector('#picker')?.removeAttribute('aria-busy');
  document
    .querySelector('#load-error')
    ?.toggleAttribute('hidden', picker !== null);
  if (picker) {
    const focusedId = document.activeElement?.id ?? '';
    document.querySelector('#picker')?.replaceWith(picker);
    history.replaceState(null, '', url);
    addZoneOptions();
    showChosenTime();
    document.getElementById(focusedId)?.focus();
  }
}

function loadZone(timeZone: string): void {
  const url = new URL(location.href);
  url.searchParams.set('timeZone', timeZone);
  loadPicker(url);
}

function setSubmitting(isSubmitting: boolean): void {
  document
    .querySelector('#details button')
    ?.toggleAttribute('disabled', isSubmitting);
}

document.addEventListener('click', event => {
  const link =
    event.target instanceof Element && event.target.closest('#picker a');
  if (link instanceof HTMLAnchorElement) {
    event.preventDefault();
    loadPicker(new URL(link.href));
  }
});

document.addEventListener('change', ({ target }) => {
  if (target instanceof HTMLSelectElement) {
    loadZone(target.value);
  } else if (target instanceof HTMLInputElement && target.name === 'start') {
    showChosenTime();
    // Arrow keys also change the time, and scrolling would hide the focused one.
    if (!target.matches(':focus-visible')) {
      document.querySelector('#details')?.scrollIntoView({ block: 'nearest' });
    }
  }
});

document.addEventListener('submit', () => setSubmitting(true));
window.addEventListener('pageshow', () => setSubmitting(false));

addZoneOptions();
showChosenTime();

const firstError = document.querySelector('#picker .alert, [aria-invalid]');
const deviceZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
if (firstError) {
  firstError.scrollIntoView({ block: 'center' });
} else if (
  document.querySelector('[data-default-zone]') &&
  getZoneSelect()?.value !== deviceZone
) {
  loadZone(deviceZone);
}

export {};
