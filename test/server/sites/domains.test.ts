import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import {
  createSiteTheme,
  setSiteDomain,
  unpublishSite,
  verifySiteDomain,
} from '@worksprig/core/sites';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { createPublishedSite, uploadImage } from './samples';

const textRecords = new Map();

async function resolveTxt(name) {
  if (!textRecords.has(name)) {
    throw Object.assign(new Error(`No TXT record for ${name}`), {
      code: 'ENOTFOUND',
    });
  }
  return [[textRecords.get(name)]];
}

const server = await startTestServer({
  services: { dnsResolver: { resolveTxt } },
});
const owner = await server.createOwner();

/** Calls the test server with `domain` as the Host header, which `fetch` cannot set. */
async function requestOnDomain(domain, path, formBody) {
  const outgoing = request(server.url + path, {
    method: formBody ? 'POST' : 'GET',
    headers: {
      ...owner.headers,
      Host: domain,
      'Content-Type': 'application/x-www-form-urlencoded',
    },
  });
  const [response] = await once(outgoing.end(formBody), 'response');
  return {
    status: response.statusCode,
    headers: response.headers,
    body: await text(response),
  };
}

async function claimDomain(domain, siteFields) {
  const { id } = await createPublishedSite(owner, siteFields);
  return owner.call(setSiteDomain, { id, domain });
}

async function connectDomain(siteFields, domain = `${randomUUID()}.example`) {
  const site = await claimDomain(domain, siteFields);
  const [record] = site.domain.records;
  textRecords.set(record.name, record.value);
  await owner.call(verifySiteDomain, { id: site.id });
  return { id: site.id, domain };
}

test('a domain without its TXT record stays unverified and serves no site', async () => {
  const { id } = await claimDomain('unproven.example');

  const site = await owner.call(verifySiteDomain, { id });

  expect(site.domain.isVerified).toBe(false);
  expect((await requestOnDomain('unproven.example', '/about')).status).toBe(
    404,
  );
});

test('a verified domain serves the site from its root', async () => {
  const { domain } = await connectDomain();

  const { body } = await requestOnDomain(domain, '/about');

  expect(body).toContain('href="/contact"');
  expect(body).toContain(`rel="canonical" href="https://${domain}/about"`);
});

test.for(['/app/', '/contacts', '/health', '/openapi.json', '/delete-account'])(
  '%s is the site’s 404 on its domain',
  async path => {
    const { domain } = await connectDomain();

    expect(await requestOnDomain(domain, path)).toMatchObject({
      status: 404,
      body: expect.stringContaining('Harbour Studio'),
    });
  },
);

test('the API stays unreachable on the domain of an unpublished site', async () => {
  const { id, domain } = await connectDomain();

  await owner.call(unpublishSite, { id });

  expect((await requestOnDomain(domain, '/contacts')).status).toBe(404);
});

test('images and fonts load on the domain', async () => {
  const logo = await uploadImage(owner);
  const { domain } = await connectDomain({
    theme: { ...createSiteTheme('journal'), logoFileId: logo.id },
  });
  const { body } = await requestOnDomain(domain, '/');

  const image = await requestOnDomain(domain, body.match(/\/media\/[^" ]+/)[0]);
  const font = await requestOnDomain(
    domain,
    body.match(/\/site-fonts\/[^)]+/)[0],
  );

  expect(image.headers['content-type']).toBe('image/png');
  expect(font.headers['content-type']).toBe('font/woff2');
});

test('a form posts on the domain', async () => {
  const { domain } = await connectDomain();

  const { headers } = await requestOnDomain(
    domain,
    '/contact',
    'form=enquiry&name=Nora&email=nora@example.com&message=Hello',
  );

  expect(headers.location).toBe('/contact?sent=0#form-0');
});

test('the record of one site does not prove the domain for another', async () => {
  const { domain } = await connectDomain();
  const { id } = await claimDomain(domain);

  expect((await owner.call(verifySiteDomain, { id })).domain.isVerified).toBe(
    false,
  );
});

test('a new proof moves the domain to the new site', async () => {
  const { domain } = await connectDomain();

  await connectDomain({ name: 'Successor' }, domain);

  expect((await requestOnDomain(domain, '/')).body).toContain(
    '<title>Successor</title>',
  );
});

test('the certificate check accepts only verified domains', async () => {
  const { domain } = await connectDomain();
  await claimDomain('claimed.example');
  const getStatus = async name =>
    (await server.guest.request('GET', `/site-domains/check?domain=${name}`))
      .status;

  expect(await getStatus(domain)).toBe(200);
  expect(await getStatus('claimed.example')).toBe(404);
});
