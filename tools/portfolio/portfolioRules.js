import pick from 'lodash/pick';
import { normalizeEmail, normalizePhone } from '../addresses';

const SLUG_PATTERN = /^(?=.{3,40}$)[a-z0-9]+(-[a-z0-9]+)*$/;

/** Returns every field that the editor writes, as the server stores it. */
export const getPortfolioFields = (source, country) => ({
  ...pick(source, ['theme', 'services', 'featuredCaptureIds', 'contactFormEnabled']),
  headline: source.headline.trim(),
  about: source.about.trim(),
  serviceArea: source.serviceArea?.trim() || null,
  contactEmail: normalizeEmail(source.contactEmail ?? ''),
  contactPhone: normalizePhone(source.contactPhone ?? '', country),
});

/** Returns the slug that `text` names, or null. */
export const normalizeSlug = (text) => {
  const slug = text.trim().toLowerCase().replace(/\s+/g, '-');
  return SLUG_PATTERN.test(slug) ? slug : null;
};

/** A service is one string whose first line is its title. */
export const splitService = (service) => {
  const [title, ...lines] = service.split('\n');
  return { title, description: lines.join('\n') };
};

export const joinService = ({ title, description }) =>
  `${title.trim()}\n${description.trim()}`.trim();
