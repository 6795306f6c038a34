import captureSection from './captureSection';
import designSection from './designSection';
import dropOffSection from './dropOffSection';
import notesSection from './notesSection';
import printingSection from './printingSection';
import sharingSection from './sharingSection';

// A section is `{title, icon, useSummary(values), Fields}`. `Fields` reads the editor's form.
export const EDITOR_SECTIONS = [
  designSection,
  captureSection,
  printingSection,
  sharingSection,
  dropOffSection,
  notesSection,
];
