import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
import round from 'lodash/round';
import {
  BUILT_IN_SOUNDTRACKS,
  BUILT_IN_TEMPLATES,
  DEFAULT_VIDEO_SETTINGS,
} from '../../../constants/videoCatalog';
import openApi from '../../../server/openapi.json';
import examples from '../../../server/tests/videos/timeline_examples.json';
import { buildTimeline } from '../../../tools/video/timeline';

test.each(examples)('$name', ({ ramps, expectedStartRateDuration, ...recording }) => {
  const timeline = buildTimeline({ ...recording, speedRamps: ramps });

  expect(
    timeline.map(({ sourceStartS, rate, durationS }) =>
      [sourceStartS, rate, durationS].map((value) => round(value, 6)),
    ),
  ).toEqual(expectedStartRateDuration);
});

test.each(BUILT_IN_TEMPLATES)('$name stays inside every recording at every tempo', (template) => {
  const overruns = range(5, 21).flatMap((recordingS) =>
    BUILT_IN_SOUNDTRACKS.flatMap(({ beatsPerMinute }) =>
      buildTimeline({ ...template, recordingS, beatsPerMinute })
        .flatMap(({ sourceStartS, sourceEndS }) => [sourceStartS, sourceEndS])
        .map((timeS) => Math.max(-timeS, timeS - recordingS)),
    ),
  );

  expect(round(Math.max(...overruns), 6)).toBeLessThanOrEqual(0.1);
});

test('every built-in soundtrack has its audio', () => {
  expect(BUILT_IN_SOUNDTRACKS.filter(({ source }) => source)).toHaveLength(8);
});

test('the default settings are the server’s', () => {
  const { properties } = openApi.components.schemas.VideoSettings;

  expect(DEFAULT_VIDEO_SETTINGS).toEqual(mapValues(properties, (field) => field.default ?? null));
});
