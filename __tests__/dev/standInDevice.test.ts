import { createStandInDevice } from '../../dev/standIns/createStandInDevice';

afterEach(() => jest.useRealTimers());

test('keeps stored values when the process is killed', async () => {
  const device = createStandInDevice();
  await device.adapters.keyValueStorage.setMany({ note: 'Pump 7' });

  device.killProcess();

  expect(await device.adapters.keyValueStorage.getMany(['note'])).toEqual({ note: 'Pump 7' });
});

test('drops an unfinished write when the process is killed', async () => {
  jest.useFakeTimers();
  const device = createStandInDevice({ writeDelayMs: 500 });
  void device.adapters.keyValueStorage.setMany({ note: 'Pump 7' });

  device.killProcess();
  await jest.runAllTimersAsync();

  expect(await device.adapters.keyValueStorage.getAllKeys()).toEqual([]);
});

test('rejects a write while the storage is full', async () => {
  const { adapters } = createStandInDevice({ isStorageFull: true });

  await expect(adapters.keyValueStorage.setMany({ note: 'Pump 7' })).rejects.toThrow('ENOSPC');
});

test('rejects reading a value over maxReadByteCount', async () => {
  const { adapters } = createStandInDevice({ maxReadByteCount: 3 });
  await adapters.keyValueStorage.setMany({ note: 'Pump 7' });

  await expect(adapters.keyValueStorage.getMany(['note'])).rejects.toThrow('maxReadByteCount 3');
});

test('pads a photo to minPhotoByteCount', async () => {
  const device = createStandInDevice({ minPhotoByteCount: 5000 });
  const photo = await device.createPhoto();

  expect(await device.adapters.files.importFile(photo.uri, 'a.jpg')).toEqual({ byteCount: 5000 });
});
