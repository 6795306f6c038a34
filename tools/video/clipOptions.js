import {
  BUILT_IN_SOUNDTRACKS,
  BUILT_IN_TEMPLATES,
  CLIP_MODES,
  DEFAULT_VIDEO_SETTINGS,
} from '../../constants/videoCatalog';
import { getRecord } from '../database/records';
import { getDesignInLayout, loadDesign, loadEventDesigns } from '../designs/eventDesigns';
import { buildTimeline } from './timeline';

const SPIN_LAYOUT_ID = 'story-1';
// Android limits a recording in whole seconds; the boomerang uses the first 1.5.
const BOOMERANG_RECORDING_S = 2;

const findById = (items, id) => items.find((item) => item.id === id);

export const DEFAULT_TEMPLATE = findById(BUILT_IN_TEMPLATES, DEFAULT_VIDEO_SETTINGS.spinTemplateId);

export const getVideoSettings = (event) => ({ ...DEFAULT_VIDEO_SETTINGS, ...event.videoSettings });

export const getRecordingDuration = (event, modeId) => {
  const { videoDurationS, slowmoDurationS, spinDurationS } = getVideoSettings(event);
  return {
    boomerang: BOOMERANG_RECORDING_S,
    slowmo: slowmoDurationS,
    video: videoDurationS,
    v360: spinDurationS,
  }[modeId];
};

/** Returns the `renderSettings` field of a capture that is recorded now. */
export const getRenderSettings = (event, modeId) => {
  const settings = getVideoSettings(event);
  if (modeId === 'v360') {
    return { templateId: settings.spinTemplateId, isStabilized: true };
  }
  const soundtrackIds = {
    boomerang: settings.boomerangSoundtrackId,
    slowmo: settings.slowmoSoundtrackId,
  };
  return {
    soundtrackId: soundtrackIds[modeId] ?? null,
    isStabilized: settings.stabilizedModes.includes(modeId),
  };
};

/** A deleted template is replaced by the default one, as it is on the server. */
export const loadTemplate = async (database, templateId) =>
  findById(BUILT_IN_TEMPLATES, templateId) ??
  (await getRecord(database, 'videoTemplate', templateId)) ??
  DEFAULT_TEMPLATE;

/** Returns the soundtrack with an audio `source`. A deleted one is replaced by the default. */
export const loadSoundtrack = async ({ database, files }, soundtrackId) => {
  if (!soundtrackId) {
    return null;
  }
  const record = await getRecord(database, 'soundtrack', soundtrackId);
  if (record) {
    return { ...record, source: files.getUri(await getRecord(database, 'asset', record.assetId)) };
  }
  return (
    findById(BUILT_IN_SOUNDTRACKS, soundtrackId) ??
    findById(BUILT_IN_SOUNDTRACKS, DEFAULT_TEMPLATE.soundtrackId)
  );
};

/** A template with no overlay uses the event's one-photo design, by default at story size. */
export const loadTemplateDesign = async (database, template, event) =>
  (await loadDesign(database, template.overlayDesignId)) ??
  (await loadDesign(database, event.singlePhotoDesignId)) ??
  getDesignInLayout((await loadEventDesigns(database, event)).design, SPIN_LAYOUT_ID);

export const loadSpinTemplate = (database, event) =>
  loadTemplate(database, getVideoSettings(event).spinTemplateId);

export const loadSpinDesign = async (database, event) =>
  loadTemplateDesign(database, await loadSpinTemplate(database, event), event);

/** Returns what the player needs, `{design, soundtrack, timeline}`, for a 360 template. */
export const loadTemplatePlayback = async (workspace, { template, event, ...recording }) => {
  const soundtrack = await loadSoundtrack(workspace, template.soundtrackId);
  return {
    design: await loadTemplateDesign(workspace.database, template, event),
    soundtrack,
    timeline: buildTimeline({
      ...recording,
      speedRamps: template.speedRamps,
      beatsPerMinute: soundtrack.beatsPerMinute,
    }),
  };
};

/** Like `loadTemplatePlayback`, for a recording that was just made in any video mode. */
export const loadModePlayback = async (workspace, { event, modeId, frameRate }) => {
  const { speedRamps, maxSourceS, isOnBeat } = CLIP_MODES[modeId];
  const recordingS = Math.min(getRecordingDuration(event, modeId), maxSourceS);
  if (modeId === 'v360') {
    const template = await loadSpinTemplate(workspace.database, event);
    return loadTemplatePlayback(workspace, { template, event, recordingS, frameRate });
  }
  const soundtrack = await loadSoundtrack(workspace, getRenderSettings(event, modeId).soundtrackId);
  const beatsPerMinute = isOnBeat ? soundtrack?.beatsPerMinute : null;
  return {
    design: (await loadEventDesigns(workspace.database, event)).singlePhotoDesign,
    soundtrack,
    timeline: buildTimeline({ speedRamps, recordingS, frameRate, beatsPerMinute }),
    hasRecordedAudio: modeId === 'video',
  };
};
