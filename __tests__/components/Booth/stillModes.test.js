import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'react-native';
import { renderBooth } from '../../../test/boothActions';
import { createBands, decodeImage, encodeJpeg, getColor } from '../../../test/effectImages';
import { advanceTime, flushPromises, pressButton, pressByRole } from '../../../test/renderApp';
import { loadSkia } from '../../../test/skia';

const STRIP_DESIGN = { printSize: '2x6', designId: 'builtin:eucalyptus:strip-3' };
const RED_STEP = 40;

const getShotNumber = ([red]) => Math.round(red / RED_STEP);

/** Shot N has a red of 40 N. `renders` lists the colour of each photo of each rendered JPEG. */
const renderStillBooth = async (modeId, eventFields) => {
  const app = await renderBooth({
    modes: [modeId],
    defaultMode: modeId,
    ...STRIP_DESIGN,
    ...eventFields,
  });
  const { camera, fileSystem, viewCapture } = app.services;
  const writeImage = (color) =>
    fileSystem.writeTemporaryFile('image.jpg', encodeJpeg(createBands([color])));
  const renders = [];

  camera.takePhoto.mockImplementation(async () => ({
    uri: await writeImage(`rgb(${RED_STEP * camera.takePhoto.mock.calls.length}, 20, 200)`),
    extension: 'jpg',
    width: 120,
    height: 90,
  }));
  viewCapture.captureView = () => {
    const colors = screen
      .getAllByTestId('render-stage')
      .flatMap((stage) => within(stage).UNSAFE_queryAllByType(Image))
      .map(({ props }) => getColor(decodeImage(fileSystem.contents.get(props.source.uri)), 60, 45));
    if (colors.length > 0) {
      renders.push(colors);
    }
    return writeImage('#FFFFFF');
  };
  return { ...app, renders };
};

// Jest has no layout engine.
const layOutViews = async () => {
  screen.root
    .findAll(({ type, props }) => type === 'View' && props.onLayout)
    .forEach((view) =>
      fireEvent(view, 'layout', {
        persist: () => {},
        nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 480 } },
      }),
    );
  await flushPromises();
};

beforeAll(loadSkia);

describe('GIF', () => {
  test('its frames are taken half a second apart', async () => {
    const { services } = await renderStillBooth('gif');
    await pressButton('GIF');

    await advanceTime(4250);
    expect(services.camera.takePhoto).toHaveBeenCalledTimes(3);
    await advanceTime(250);
    expect(services.camera.takePhoto).toHaveBeenCalledTimes(4);
  });

  test('each frame gets the design, and the print has the frames in order', async () => {
    const { renders } = await renderStillBooth('gif');

    await pressButton('GIF');
    await advanceTime(6000);

    expect(renders.map((colors) => colors.map(getShotNumber))).toEqual([
      ...[[1], [2], [3], [4]],
      [1, 2, 3],
    ]);
    expect(screen.getByText('Looking good!')).toBeVisible();
  });
});

describe('Best of', () => {
  const takeFiveShots = async (eventFields) => {
    const app = await renderStillBooth('multi', eventFields);
    await pressButton('Best of');
    await advanceTime(15500);
    await layOutViews();
    return app;
  };

  const pickPhotos = async (numbers) => {
    for (const number of numbers) {
      await pressByRole('checkbox', `Photo ${number}`);
    }
    await pressButton('Continue');
    await advanceTime(500);
  };

  test('the picked shots fill the design in the order they were tapped', async () => {
    const { renders } = await takeFiveShots();

    await pickPhotos([5, 1, 4]);

    expect(renders[0].map(getShotNumber)).toEqual([5, 1, 4]);
  });

  test('a retaken shot replaces only that shot', async () => {
    const { renders } = await takeFiveShots();

    await pressButton('Retake photo 2');
    await advanceTime(3500);
    await layOutViews();
    await pickPhotos([1, 2, 3]);

    expect(renders[0].map(getShotNumber)).toEqual([1, 6, 3]);
  });

  test('the owner can turn single retakes off', async () => {
    await takeFiveShots({ stillSettings: { multiAllowsRetake: false } });

    expect(screen.getAllByRole('checkbox')).toHaveLength(5);
    expect(screen.queryByRole('button', { name: /Retake photo/ })).toBeNull();
  });
});

describe('Group', () => {
  test('its countdown is five seconds longer', async () => {
    const { services } = await renderStillBooth('group');
    await pressButton('Group');

    await advanceTime(7750);
    expect(services.camera.takePhoto).not.toHaveBeenCalled();
    await advanceTime(1250);
    expect(services.camera.takePhoto).toHaveBeenCalledTimes(1);
  });

  test('it asks the camera for its widest view', async () => {
    const { services } = await renderStillBooth('group');

    await pressButton('Group');

    expect(screen.UNSAFE_getByType(services.camera.Preview).props.isWide).toBe(true);
  });
});

describe('an effect mode', () => {
  test('shows the effect live before the countdown', async () => {
    const { services } = await renderStillBooth('glam');
    services.camera.grabFrame.mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(() => resolve(createBands(['#C08060'])), 100)),
    );

    await pressButton('Glam');
    await layOutViews();
    await advanceTime(250);

    expect(screen.UNSAFE_queryByType('SkiaPictureView')).not.toBeNull();
  });

  test.each([
    ['Black and white', true],
    ['Colour', false],
  ])('applies "%s" to every shot', async (name, isGrey) => {
    const { renders } = await renderStillBooth('glam');
    await pressButton('Glam');

    await pressByRole('radio', name);
    await pressButton('Start');
    await advanceTime(10000);

    expect(renders[0].map(([, green, blue]) => green === blue)).toEqual([isGrey, isGrey, isGrey]);
  });

  test('leaves no prepared photo behind', async () => {
    const { services } = await renderStillBooth('glam');
    await pressButton('Glam');
    await pressButton('Start');
    await advanceTime(10000);

    await pressButton('Done');

    const uris = [...services.fileSystem.contents.keys()];
    expect(uris.filter((uri) => uri.startsWith('file:///cache/'))).toEqual([]);
  });
});
