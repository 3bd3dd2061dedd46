/**
 * Chromium reads only the last `--disable-features`, so ours repeats those of Playwright's
 * `chromiumSwitches.ts` that apply to Linux and macOS.
 */
const FEATURES_DISABLED_BY_PLAYWRIGHT = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];

/** With these, each new context starts renderers that no test uses. */
const UNUSED_RENDERER_FEATURES = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
];

export const CHROMIUM_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--no-first-run',
  `--disable-features=${[...FEATURES_DISABLED_BY_PLAYWRIGHT, ...UNUSED_RENDERER_FEATURES].join()}`,
];

/** A test's page closes before V8's optimizing compilers save as much time as they use. */
export const NO_OPTIMIZER_ARGUMENT = '--js-flags=--no-maglev --no-turbofan';
