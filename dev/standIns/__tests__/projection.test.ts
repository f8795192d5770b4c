import { buildAreaAround } from '@nearpost/domain';

import { fitCamera, projectCoordinates, unprojectPoint } from '../schematicMap/projection';

const AREA = buildAreaAround({ lat: 51.5, lng: -0.1 }, 1000);
const CAMERA = fitCamera(AREA, { width: 400, height: 800 });

describe('projectCoordinates', () => {
  it('draws equal distances east and north at equal lengths', () => {
    const northeast = { lat: AREA.lat + AREA.latSpan / 2, lng: AREA.lng + AREA.lngSpan / 2 };

    expect(projectCoordinates(CAMERA, northeast)).toEqual({
      x: expect.closeTo(200, 0),
      y: expect.closeTo(-200, 0),
    });
  });

  it('is the inverse of unprojectPoint', () => {
    const point = projectCoordinates(CAMERA, unprojectPoint(CAMERA, { x: -120, y: 340 }));

    expect(point).toEqual({ x: expect.closeTo(-120), y: expect.closeTo(340) });
  });

  it('takes the shorter path across the antimeridian', () => {
    expect(projectCoordinates({ lat: 0, lng: 179, worldSize: 360 }, { lat: 0, lng: -179 }).x).toBeCloseTo(2);
  });
});
