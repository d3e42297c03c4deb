import { listBookingPages } from '@worksprig/core/booking';
import { listMailingLists } from '@worksprig/core/mailingLists';
import { createPressKit } from '@worksprig/core/pressKits';
import {
  createSite,
  createSiteTheme,
  createStarterPages,
  publishSite,
  updateSite,
} from '@worksprig/core/sites';
import { storeImage } from '../../../server/src/modules/files';
import type { MemberContext } from '../../../server/src/platform/context';
import { runOperation } from '../../../server/src/platform/http/execute';
import { DEMO_OWNER_EMAIL, rewindClock, type Demo } from './demoWorkspace';
import { buildDemoPages } from './sites/pages';
import { drawLandscape, drawLogo, type Landscape } from './sites/pictures';
import { seedViewHistory } from './sites/viewHistory';

const SLUG = 'riverside-yoga';

const LANDSCAPES: Record<string, Landscape> = {
  'Sunrise over the river': {
    sky: '#7FC4C0',
    horizon: '#FDE9C4',
    sun: '#F5A93B',
    hills: '#0B4F4A',
    phase: 0.9,
  },
  'Dawn in the Wye Valley': {
    sky: '#F2A48B',
    horizon: '#FFE8C9',
    sun: '#FFFBEF',
    hills: '#6B2F45',
    phase: 2.1,
  },
  'Midday at the lake': {
    sky: '#86BDE8',
    horizon: '#EAF5EE',
    sun: '#FFE08A',
    hills: '#1C523B',
    phase: 6.2,
  },
  'Moonrise on the last evening': {
    sky: '#1E2A5A',
    horizon: '#B58BB8',
    sun: '#FFF3D6',
    hills: '#141A3C',
    phase: 7.7,
  },
};

async function storePicture(
  owner: MemberContext,
  name: string,
  drawing: Promise<Buffer>,
): Promise<string> {
  return (await storeImage(owner, { name, bytes: await drawing })).id;
}

export async function seedSites({ owner }: Demo): Promise<void> {
  const { name } = owner.workspace;
  const logoFileId = await storePicture(
    owner,
    'Logo',
    drawLogo('#0F766E', '#FFFFFF'),
  );
  const lightLogoFileId = await storePicture(
    owner,
    'Light logo',
    drawLogo('#FBF1DE', '#0F766E'),
  );
  const pictures = [];
  for (const [alt, landscape] of Object.entries(LANDSCAPES)) {
    pictures.push({
      alt,
      fileId: await storePicture(owner, alt, drawLandscape(landscape)),
    });
  }
  const bookingPages = await runOperation(owner, listBookingPages, {});
  const mailingLists = await runOperation(owner, listMailingLists, {});

  const { id, draftVersion, url } = await runOperation(
    rewindClock(owner, 92),
    createSite,
    { name, slug: SLUG, pages: createStarterPages(name) },
  );
  await runOperation(rewindClock(owner, 92), publishSite, { id });
  await runOperation(rewindClock(owner, 12), updateSite, {
    id,
    draftVersion,
    theme: {
      ...createSiteTheme('studio'),
      logoFileId,
      footerText: '12 Mill Lane, Bristol BS1 4QA\nOpen every day, 7:00–21:00',
    },
    pages: buildDemoPages({
      pictures,
      bookingPageId: bookingPages.items.find(
        page => page.slug === 'riverside-beginners',
      )?.id,
      mailingListId: mailingLists.items.find(
        list => list.slug === 'riverside-newsletter',
      )?.id,
    }),
  });
  await runOperation(rewindClock(owner, 12), publishSite, { id });
  await seedViewHistory(owner, id);

  await runOperation(rewindClock(owner, 20), createPressKit, {
    title: name,
    slug: SLUG,
    bio: 'Riverside Yoga is an independent studio in a converted mill in Bristol. **Maya Lindqvist** founded it in 2018 to make yoga feel possible for people who think it isn’t for them.\n\n- Four teachers and 24 classes a week\n- Two retreats a year in the Wye Valley\n- A free community class every Sunday',
    logos: [logoFileId, lightLogoFileId],
    assets: pictures.map(picture => picture.fileId),
    links: [url, 'https://bristolweekly.example/riverside'],
    contactName: 'Maya Lindqvist',
    contactEmail: DEMO_OWNER_EMAIL,
    contactPhone: '0117 496 0123',
  });
}
