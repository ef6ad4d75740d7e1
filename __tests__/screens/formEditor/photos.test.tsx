import { act, screen, userEvent } from '@testing-library/react-native';
import type { PhotoValue } from '@triplicate/form-engine';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SAMPLE_JPEG_SIZE } from '../../../dev/standIns/createSampleJpeg';
import {
  defineTemplate,
  drawStroke,
  layOutArea,
  renderEditor,
  submitForm,
} from '../../support/editor';
import { enterText, pressButton, restartApp } from '../../support/renderApp';

const definition = defineTemplate([
  { id: 'asset', label: 'Asset', type: 'text' },
  { id: 'photos', label: 'Photos', type: 'photo' },
]);

/** The photo is shown at ten screen points per pixel. */
async function takePhoto() {
  await pressButton('Take photo');
  await layOutArea('annotation-area', SAMPLE_JPEG_SIZE.width * 10, SAMPLE_JPEG_SIZE.height * 10);
}

async function submitAnnotations(server) {
  await pressButton('Save photo');
  const [photo] = (await submitForm(server)).values.photos as PhotoValue[];
  return photo.annotations;
}

test('stores a stroke in the pixels of the photo, in the chosen colour', async () => {
  const { server } = await renderEditor(definition);
  await takePhoto();

  await userEvent.press(screen.getByRole('radio', { name: 'Blue' }));
  drawStroke('annotation-pen', [
    [10, 20],
    [50, 60],
  ]);

  expect(await submitAnnotations(server)).toEqual([
    { kind: 'stroke', color: 'blue', points: [1, 2, 5, 6] },
  ]);
});

test('undoes only the last stroke', async () => {
  const { server } = await renderEditor(definition);
  await takePhoto();
  drawStroke('annotation-pen', [[10, 10]]);
  drawStroke('annotation-pen', [[50, 50]]);

  await pressButton('Undo');

  expect(await submitAnnotations(server)).toMatchObject([{ points: [1, 1] }]);
});

test('moves a label by a drag', async () => {
  const { server } = await renderEditor(definition);
  await takePhoto();
  await pressButton('Add a text label');
  await enterText('Label text', 'Leak');
  await pressButton('Add label');

  act(() =>
    fireGestureHandler(getByGestureTestId('annotation-label-drag'), [
      { state: State.END, translationX: -20, translationY: 10 },
    ]),
  );

  expect(await submitAnnotations(server)).toMatchObject([
    { text: 'Leak', x: SAMPLE_JPEG_SIZE.width / 2 - 2, y: SAMPLE_JPEG_SIZE.height / 2 + 1 },
  ]);
});

test('asks before it discards marks', async () => {
  await renderEditor(definition);
  await takePhoto();
  drawStroke('annotation-pen', [[10, 10]]);

  await pressButton('Close');

  expect(screen.getByText('Discard your marks?')).toBeOnTheScreen();
});

test('removes a photo from the viewer', async () => {
  const { server } = await renderEditor(definition);
  await takePhoto();
  await pressButton('Save photo');

  await pressButton('Open photo 1 of 1');
  await pressButton('Remove photo');
  await pressButton('Remove');

  expect((await submitForm(server)).values).toEqual({});
});

test('offers the gallery and the system settings when the camera is denied', async () => {
  const { device } = await renderEditor(definition, { isCameraDenied: true });

  await pressButton('Open settings');

  expect(device.outputs.settingsOpenCount).toBe(1);
  expect(screen.getByRole('button', { name: 'Gallery' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

test('names the limit of a form when a photo exceeds it', async () => {
  await renderEditor(definition, { minPhotoByteCount: 20 * 1024 * 1024 });

  await pressButton('Take photo');

  expect(await screen.findByText(/A form holds up to 20 MB/)).toBeOnTheScreen();
});

test('reopens the form with its text when the process ends behind the camera', async () => {
  const { device } = await renderEditor(definition);
  device.adapters.camera.takePhoto = () => new Promise(() => {});
  await userEvent.type(screen.getByLabelText('Asset'), 'Pump 7', { skipBlur: true });
  await pressButton('Take photo');

  restartApp(device);

  expect(await screen.findByLabelText('Asset')).toHaveDisplayValue('Pump 7');
  expect(screen.queryByRole('button', { name: /^Open photo/ })).toBeNull();
});
