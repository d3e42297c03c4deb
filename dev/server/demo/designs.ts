import {
  buildTemplateSample,
  createDesign,
  createSavedColor,
  type TemplateName,
} from '@worksprig/core/designs';
import { runOperation } from '../../../server/src/platform/http/execute';
import { rewindClock, type Demo } from './demoWorkspace';

const BRAND_COLORS = ['#B4531F', '#F5B947', '#8DBB8E', '#2F7D5B', '#1B4D37'];
const DESIGNS: { template: TemplateName; title: string; ageInDays: number }[] =
  [
    { template: 'price_list', title: 'Class prices', ageInDays: 34 },
    { template: 'review', title: 'Priya’s review', ageInDays: 16 },
    { template: 'invitation', title: 'Supper evening story', ageInDays: 9 },
    { template: 'poster', title: 'Open day poster', ageInDays: 4 },
    { template: 'pitch', title: 'Studio plan', ageInDays: 1 },
    { template: 'announcement', title: 'Retreat post', ageInDays: 0 },
  ];

export async function seedDesigns({ owner }: Demo): Promise<void> {
  for (const color of BRAND_COLORS) {
    await runOperation(owner, createSavedColor, { color });
  }
  for (const { template, title, ageInDays } of DESIGNS) {
    await runOperation(rewindClock(owner, ageInDays), createDesign, {
      ...buildTemplateSample(template, owner.workspace.name),
      title,
    });
  }
}
