import { View } from 'react-native';

import { Text } from '@/components/ui';
import { conflictRows } from '@/lib/conflictRows';
import { NO_VALUE } from '@/lib/format';

function Line({ name, text, variant }) {
	return (
		<Text variant={variant}>
			<Text variant="muted">{name}: </Text>
			{text}
		</Text>
	);
}

function Change({ row: { label, mine, server, isList }, sides, t }) {
	const named = isList ? `${sides}List` : sides;
	const shows = (text) => !isList || text !== NO_VALUE;
	return (
		<View accessible className="border-t border-line pt-1.5">
			<Text variant="strong">{label}</Text>
			{shows(server) && <Line name={t(`review.sides.${named}.before`)} text={server} />}
			{shows(mine) && <Line name={t(`review.sides.${named}.after`)} text={mine} variant="strong" />}
		</View>
	);
}

/** The fields in which `after` differs from `before`. With `isCopy`, it is a conflicting copy. */
export function Changes({ entity, before, after, isCopy, words }) {
	return conflictRows({ entity, record: after, server: before, opened: before }, words)
		.filter(({ key }) => isCopy || key !== 'status')
		.map((row) => <Change key={row.key} row={row} sides={isCopy ? 'copy' : 'edit'} t={words.t} />);
}
