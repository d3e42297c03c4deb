import type { DesignFields } from '../designSchemas';
import { assignSlideIds } from '../slides';
import type { Template } from './builders';
import { pitchTemplate } from './pitch';
import { announcementTemplate, reviewTemplate, saleTemplate } from './posts';
import { posterTemplate, priceListTemplate } from './prints';
import type { TemplateName, TemplateText } from './schemas';
import { hiringTemplate, invitationTemplate } from './stories';

const TEMPLATES: Record<TemplateName, Template> = {
  announcement: announcementTemplate,
  sale: saleTemplate,
  review: reviewTemplate,
  poster: posterTemplate,
  price_list: priceListTemplate,
  invitation: invitationTemplate,
  hiring: hiringTemplate,
  pitch: pitchTemplate,
};

export function fillTemplate(
  name: TemplateName,
  text: TemplateText,
): DesignFields {
  const { format, buildSlides } = TEMPLATES[name];
  return {
    title: text.headline,
    ...format,
    slides: assignSlideIds(buildSlides(text)),
  };
}

/** The template with its sample text, titled with its label. */
export function buildTemplateSample(
  name: TemplateName,
  workspaceName: string,
): DesignFields {
  const { label, sampleText } = TEMPLATES[name];
  return {
    ...fillTemplate(name, { ...sampleText, footer: workspaceName }),
    title: label,
  };
}
