import { exportComposition } from '../designs/compositionExport';
import { loadTemplate, loadTemplateDesign } from './clipOptions';

/** Asks the server to render `capture` again, with another template if `templateId` is given. */
export const requestRender = async ({ workspace, renderDesign, capture, event, templateId }) => {
  const { api, database, sync } = workspace;
  const request = {};
  if (templateId) {
    const design = await loadTemplateDesign(
      database,
      await loadTemplate(database, templateId),
      event,
    );
    request.templateId = templateId;
    request.composition = await exportComposition({ workspace, renderDesign, design, event });
    // The server checks that the composition's assets exist.
    await sync.syncRecords();
  }
  await api.captures.renderCapture(capture.id, request);
  await sync.syncRecords();
};
