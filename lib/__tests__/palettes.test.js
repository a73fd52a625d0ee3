import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PALETTES } from '../palettes.js';

const ACCENTS = ['tint', 'success', 'warning', 'danger'];
const SOFT = ACCENTS.map((name) => `${name}-soft`);

const pairs = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

const TEXT_PAIRS = [
	...pairs(['foreground', 'muted', ...ACCENTS], ['background', 'card', 'pressed', ...SOFT]),
	...pairs(['on-tint'], ACCENTS),
];

function luminance(hex) {
	const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
		const level = parseInt(pair, 16) / 255;
		return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
	});
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(colours) {
	const levels = colours.map((hex) => luminance(hex) + 0.05);
	return Math.max(...levels) / Math.min(...levels);
}

test('both palettes name the same colours', () => {
	assert.deepEqual(Object.keys(PALETTES.dark), Object.keys(PALETTES.light));
});

for (const [name, palette] of Object.entries(PALETTES)) {
	const below = (least, list) =>
		list.filter((pair) => contrast(pair.map((key) => palette[key])) < least);

	test(`${name}: any text colour on any ground has a contrast of 4.5`, () => {
		assert.deepEqual(below(4.5, TEXT_PAIRS), []);
	});

	test(`${name}: the edge of a control has a contrast of 3`, () => {
		assert.deepEqual(below(3, pairs(['outline'], ['background', 'card'])), []);
	});
}
