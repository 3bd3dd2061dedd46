/** In a browser, Skia is WebAssembly that must load before any module that imports Skia. */
export async function prepareCharts(): Promise<void> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (fileName) => `/vendor/${fileName}` });
}
