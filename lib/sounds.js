/** Each sound, with the other ways in which names write it in Hindi and English letters. */
const SPELLINGS = {
	a: 'अ आ ा',
	i: 'इ ई ऐ ि ी ै ee',
	u: 'उ ऊ औ ु ू ौ oo ou',
	e: 'ए े',
	o: 'ओ ऑ ो ॉ',
	k: 'क ख kh q',
	g: 'ग घ gh',
	c: 'च छ ch chh',
	j: 'ज झ jh z',
	t: 'ट ठ त थ th',
	d: 'ड ढ द ध dh',
	n: 'ङ ञ ण न ं ँ',
	p: 'प फ ph f',
	b: 'ब भ व bh v w',
	m: 'म',
	y: 'य',
	r: 'र ड\u093c ढ\u093c',
	l: 'ल',
	s: 'श ष स sh',
	h: 'ह',
	ri: 'ऋ ृ',
	ks: 'x',
	mp: 'ंप',
	ng: 'ंह',
	'': '\u093c \u094d',
};

const SOUND_OF = new Map(
	Object.entries(SPELLINGS).flatMap(([sound, ways]) => ways.split(' ').map((way) => [way, sound])),
);
const SPELLING = new RegExp(
	[...SOUND_OF.keys()].sort((a, b) => b.length - a.length).join('|'),
	'g',
);

/**
 * Roughly how a folded text sounds, so that `sita`, `seeta` and `सीता` are equal. An `a` inside a word is
 * left out, because Hindi letters do not say whether it is spoken.
 */
export const soundOf = (text) =>
	text
		.replace(SPELLING, (way) => SOUND_OF.get(way))
		.replace(/\Ba/g, '')
		.replace(/([a-z])\1+/g, '$1');
