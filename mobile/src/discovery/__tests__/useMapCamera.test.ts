import { act, renderHookAsync } from '@testing-library/react-native';

import { useMapCamera } from '../useMapCamera';

const INITIAL_CENTER = { lat: 51.5, lng: -0.1 };
const CENTER_11_METERS_NORTH = { lat: 51.5001, lng: -0.1 };
const CENTER_11_KILOMETERS_NORTH = { lat: 51.6, lng: -0.1 };

async function renderCamera() {
  const { result, rerenderAsync } = await renderHookAsync(useMapCamera, { initialProps: INITIAL_CENTER });
  const showArea = jest.fn();
  result.current.mapRef.current = { showArea };
  return { camera: result.current, setCenter: rerenderAsync, showArea };
}

it('moves the map to a distant new center', async () => {
  const { setCenter, showArea } = await renderCamera();

  await setCenter(CENTER_11_KILOMETERS_NORTH);

  expect(showArea).toHaveBeenCalledWith(expect.objectContaining(CENTER_11_KILOMETERS_NORTH));
});

it('keeps the zoom level when the center drifts', async () => {
  const { setCenter, showArea } = await renderCamera();

  await setCenter(CENTER_11_METERS_NORTH);

  expect(showArea).not.toHaveBeenCalled();
});

it('ignores a new center after the user has panned', async () => {
  const { camera, setCenter, showArea } = await renderCamera();
  await act(async () => camera.setVisibleArea({ ...camera.initialArea, lng: 0 }));

  await setCenter(CENTER_11_KILOMETERS_NORTH);

  expect(showArea).not.toHaveBeenCalled();
});
