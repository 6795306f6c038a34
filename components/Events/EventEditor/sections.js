import captureSection from './captureSection';
import designSection from './designSection';
import dropOffSection from './dropOffSection';
import gallerySection from './gallerySection';
import languageSection from './languageSection';
import notesSection from './notesSection';
import printingSection from './printingSection';
import sharingSection from './sharingSection';
import sponsorSection from './sponsorSection';
import staffSection from './staffSection';
import surveySection from './surveySection';

// A section is `{title, icon, useSummary(values), Fields}`. `Fields` reads the editor's form.
export const EDITOR_SECTIONS = [
  designSection,
  captureSection,
  printingSection,
  sharingSection,
  surveySection,
  gallerySection,
  sponsorSection,
  languageSection,
  dropOffSection,
  staffSection,
  notesSection,
];
