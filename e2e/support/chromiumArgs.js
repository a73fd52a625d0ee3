const DISABLED_FEATURES = [
	// For every browser context, these start renderer processes that no test uses.
	'SpareRendererForSitePerProcess',
	'WebUIOmniboxAimPopup',
	'WebUIOmniboxPopup',

	// Chromium reads only the last --disable-features switch. These repeat the entries of
	// Playwright's switch that keep automation reliable and prevent background network requests.
	'AimEnabled',
	'AvoidUnnecessaryBeforeUnloadCheckSync',
	'DestroyProfileOnBrowserClose',
	'MediaRouter',
	'NetworkTimeServiceQuerying',
	'OptimizationHints',
	'PaintHolding',
	'PreconnectToSearch',
];

/** Chromium switches that reduce the CPU time of the browser tests. */
export const CHROMIUM_ARGS = ['--disable-gpu', `--disable-features=${DISABLED_FEATURES.join(',')}`];
