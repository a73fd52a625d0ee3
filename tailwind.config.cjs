const path = require('node:path');

const { PALETTES } = require('./lib/palettes.js');

module.exports = {
	content: ['app', 'components', 'context'].map((dir) =>
		path.join(__dirname, dir, '**/*.{js,jsx}'),
	),
	presets: [require('nativewind/preset')],
	darkMode: 'class',
	// Android picks a bundled font by family and not by weight, so bold text is `font-strong`.
	corePlugins: { fontWeight: false },
	theme: {
		colors: {
			transparent: 'transparent',
			...Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`])),
		},
		// Lines are at least 1.5 times the size, which Devanagari's marks above and below need.
		fontSize: {
			sm: ['14px', '22px'],
			base: ['16px', '24px'],
			lg: ['18px', '28px'],
			xl: ['20px', '30px'],
			'2xl': ['24px', '36px'],
			'3xl': ['30px', '46px'],
		},
		extend: {
			fontFamily: { sans: 'NotoSans_400Regular', strong: 'NotoSans_600SemiBold' },
			borderRadius: { card: '10px' },
			// NativeWind rounds the default up to 16.67%, which wraps the sixth column on Android.
			width: { '1/6': '16.66%' },
		},
	},
};
