import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import RenderStage from '../../../components/DesignCanvas/RenderStage';
import { buildDesign, PHOTO_LAYER } from '../../../test/designFactories';
import { ServicesContext } from '../../../tools/contexts/ServicesContext';

const viewCapture = { getPixelRatio: () => 2, captureView: async () => 'file:///output.jpg' };

const renderStage = (jobFields) => {
  const job = {
    design: buildDesign({ layers: [PHOTO_LAYER, { ...PHOTO_LAYER, id: 'logo', type: 'logo' }] }),
    photoUris: ['file:///shot.jpg'],
    imageUris: { logo: 'https://booth.example/a/logo' },
    resolve: jest.fn(),
    reject: jest.fn(),
    ...jobFields,
  };
  render(
    <ServicesContext value={{ viewCapture }}>
      <RenderStage job={job} />
    </ServicesContext>,
  );
  fireEvent(screen.getByTestId('render-stage'), 'layout');
  const [photo, logo] = screen.UNSAFE_getAllByType(Image).map(({ props }) => props);
  return { job, photo, logo };
};

test('a guest’s photo is produced when the logo fails to load', async () => {
  const { job, photo, logo } = renderStage();

  await act(async () => photo.onLoad());
  await act(async () => logo.onError());

  expect(job.resolve).toHaveBeenCalledWith('file:///output.jpg');
});

test('a guest’s photo waits only 2 s for a logo that is not on the device', async () => {
  const { job, photo } = renderStage();
  await act(async () => photo.onLoad());

  await act(() => jest.advanceTimersByTimeAsync(2000));

  expect(job.resolve).toHaveBeenCalledWith('file:///output.jpg');
});

test('a render fails when the guest’s own shot does not load', async () => {
  const { job, photo } = renderStage();

  await act(async () => photo.onError());

  expect(job.reject).toHaveBeenCalledWith(new Error('The image of layer id=photo did not load.'));
});

test('an export fails when the logo does not load', async () => {
  const { job, logo } = renderStage({ isExport: true });

  await act(async () => logo.onError());

  expect(job.reject).toHaveBeenCalledWith(new Error('The image of layer id=logo did not load.'));
});
