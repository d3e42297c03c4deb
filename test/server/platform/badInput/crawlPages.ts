// These read no input, or share one route.
const SKIPPED_PATH_PATTERN = /^\/(app|assets|api-reference)\//;

function readAttribute(tag, name) {
  return new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];
}

function readFormFields(formHtml) {
  const tags =
    formHtml.match(/<(input|textarea|select|button)[^>]*\sname="[^>]*>/g) ?? [];
  return Object.fromEntries(
    tags.map(tag => {
      // Optional fields stay empty, since one of them is a honeypot.
      const requiredText = /\srequired/.test(tag) ? 'Ada' : '';
      const exampleText =
        readAttribute(tag, 'type') === 'email'
          ? 'ada@example.com'
          : requiredText;
      return [
        readAttribute(tag, 'name'),
        readAttribute(tag, 'value') || exampleText,
      ];
    }),
  );
}

function buildTarget(method, url, formFields) {
  const fields = { ...Object.fromEntries(url.searchParams), ...formFields };
  const pathPattern = url.pathname.replace(
    /(?<=.\/)([^/]{20,}|[^/]*\d[^/]*)/g,
    '*',
  );
  return {
    name: [method, pathPattern, ...Object.keys(fields)].join(' '),
    method,
    url,
    path: url.pathname,
    fields,
  };
}

function extractTargets(html, pageUrl) {
  const resolveUrl = (address = '') =>
    new URL(address.replaceAll('&amp;', '&'), pageUrl);
  const links = [...html.matchAll(/\s(?:href|src)="([^"]*)"/g)].map(
    ([, address]) => buildTarget('GET', resolveUrl(address)),
  );
  const forms = [...html.matchAll(/(<form[^>]*>)(.*?)<\/form>/gs)].map(
    ([, tag, content]) =>
      buildTarget(
        readAttribute(tag, 'method')?.toUpperCase() ?? 'GET',
        resolveUrl(readAttribute(tag, 'action')),
        readFormFields(content),
      ),
  );
  return [...links, ...forms.filter(form => form.method !== 'DIALOG')];
}

/** One valid request for each kind of link and form on `server` that `entryUrls` lead to. */
export async function crawlPages(server, entryUrls) {
  const targetsByName = new Map();
  const pendingTargets = entryUrls.map(url =>
    buildTarget('GET', new URL(url, server.url)),
  );
  for (const target of pendingTargets) {
    const { name, method, url, path } = target;
    if (
      url.origin !== server.url ||
      SKIPPED_PATH_PATTERN.test(path) ||
      targetsByName.has(name)
    ) {
      continue;
    }
    targetsByName.set(name, target);
    if (method === 'GET') {
      const { headers, body } = await server.guest.request(method, url);
      if (headers.get('Content-Type')?.includes('html')) {
        pendingTargets.push(...extractTargets(body, url));
      }
    }
  }
  return [...targetsByName.values()];
}
