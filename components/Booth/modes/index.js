import photo from './photo';
import { STILL_MODES } from './stillModes';
import { VIDEO_MODES } from './videoModes';

/*
 * A mode spreads `photo` and overrides what differs. Its functions receive a context of `event`,
 * `design`, `singlePhotoDesign`, `step`, `options`, `isLandscape`, `services`, `workspace` and
 * `renderDesign`.
 *
 * An optional `preparePhoto` also receives `shot` and `shotIndex`, runs while the next shot counts
 * down, and resolves to the temporary file that stands for the shot in `photoUris`.
 *
 * Optional components, which receive `{state, dispatch, context}`:
 *   Setup      before the countdown; dispatches optionsChanged and setupFinished
 *   Capturing  over the preview while `takeShot` runs, in place of the flash
 *   Selection  after the last shot; dispatches shotToggled, shotRetakeRequested, selectionFinished
 * `Result` receives `{result, size}` and replaces ResultImage. `Settings` is shown in the event
 * editor and reads its form.
 */
export const BOOTH_MODES = { photo, ...STILL_MODES, ...VIDEO_MODES };
