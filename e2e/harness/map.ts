import { expect, type Page } from '@playwright/test';

function getMapElement(page: Page) {
  return page.locator('.maplibregl-map').filter({ visible: true });
}

/** The features that the visible map draws in `layerId`. A point also has its pixel `position`. */
function listDrawnFeatures(page: Page, layerId: string) {
  return getMapElement(page).evaluate(({ map }, id) => {
    const features = map?.getLayer(id) ? map.queryRenderedFeatures({ layers: [id] }) : [];
    return features.map(({ properties, geometry }) => ({
      ...properties,
      position: geometry.type === 'Point' ? map.project(geometry.coordinates) : undefined,
    }));
  }, layerId);
}

/** Waits until the map has settled with a matching feature in `layerId`, and returns it. */
export async function findDrawnFeature(
  page: Page,
  layerId: string,
  isMatch = (feature) => Boolean(feature),
) {
  let feature;
  await expect(async () => {
    const isSettled = await getMapElement(page).evaluate(
      ({ map }) => map.areTilesLoaded() && !map.isMoving(),
    );
    feature = (await listDrawnFeatures(page, layerId)).find(isMatch);
    expect(isSettled && feature).toBeTruthy();
  }).toPass({ intervals: [100], timeout: 30_000 });
  return feature;
}

export function tapFeature(page: Page, { position }) {
  return getMapElement(page).click({ position });
}

export async function tapMap(page: Page, lngLat: { lat: number; lng: number }) {
  await findDrawnFeature(page, 'land');
  const position = await getMapElement(page).evaluate(
    ({ map }, point) => map.project(point),
    lngLat,
  );
  await tapFeature(page, { position });
}

export function getMapZoom(page: Page) {
  return getMapElement(page).evaluate(({ map }) => map.getZoom());
}
