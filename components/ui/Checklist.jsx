import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Group } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { SearchBox } from '@/components/ui/SearchBox';
import { Text } from '@/components/ui/Text';
import { useSearch } from '@/hooks/useSearch';
import { unique } from '@/lib/collections';

const PAGE = 25;
// The keyboard covers the rest, and every row is rendered again at each keystroke.
const INITIAL_MATCH_COUNT = 10;
const SEARCH_FROM = 8;

function withFirst(options, values) {
	const first = new Set(values);
	const isFirst = (option) => first.has(option.value);
	return [...options.filter(isFirst), ...options.filter((option) => !isFirst(option))];
}

/** In a long list, puts ticked options first, but never at the tap itself: no row moves under a thumb. */
function useTickedFirst(options, value, pinned) {
	const [order, setOrder] = useState({ first: value, expected: value });
	const sortAgain = () => setOrder({ first: value, expected: value });
	if (value.join() !== order.expected.join()) sortAgain();
	const sorted = useMemo(() => {
		const ticked = options.length > PAGE ? order.first : [];
		return withFirst(withFirst(options, ticked), pinned);
	}, [options, order.first, pinned]);
	return {
		sorted,
		expectValue: (expected) => setOrder({ first: order.first, expected }),
		sortAgain,
	};
}

/**
 * Ticks any number of `{ value, label, detail? }` options. It draws a page of rows however many
 * there are, and keeps values that no option shows. `allLabel` adds a button that ticks them all,
 * and the `pinned` values come first.
 */
export function Checklist({ label, options, value, onChange, allLabel, emptyText, pinned }) {
	const { t } = useTranslation();
	const [search, setSearch] = useState('');
	const [limit, setLimit] = useState(PAGE);
	const { sorted, expectValue, sortAgain } = useTickedFirst(options, value, pinned);
	const found = useSearch(options, search);
	const matches = found === options ? sorted : found;
	const ticked = new Set(value);
	const unseen = ticked.size - options.filter((option) => ticked.has(option.value)).length;

	function onSearch(text) {
		setSearch(text);
		setLimit(text === '' ? PAGE : INITIAL_MATCH_COUNT);
		if (text === '') sortAgain();
	}

	function change(next) {
		expectValue(next);
		onChange(next);
	}
	const tickAll = () => change(unique([...value, ...options.map((option) => option.value)]));
	const tick = (one, on) => change(on ? [...value, one] : value.filter((other) => other !== one));

	return (
		<View role="group" aria-label={label} className="gap-2">
			<View className="flex-row flex-wrap items-center justify-between gap-2">
				<Text aria-live="polite" variant="muted">
					{t('common.chosen', { count: ticked.size })}
				</Text>
				{allLabel && options.length > 0 && (
					<Button variant="secondary" icon="check-all" label={allLabel} onPress={tickAll} />
				)}
			</View>
			{(options.length >= SEARCH_FROM || search !== '') && (
				<SearchBox value={search} onChange={onSearch} />
			)}
			<Group>
				{/* Keyed by index, so that a keystroke updates these stateless rows and mounts none. */}
				{matches.slice(0, limit).map((option, index) => (
					<Checkbox
						key={index}
						label={option.label}
						detail={option.detail}
						checked={ticked.has(option.value)}
						onChange={(on) => tick(option.value, on)}
					/>
				))}
				{matches.length === 0 && (
					<Text variant="muted" className="p-4">
						{(options.length === 0 && emptyText) || t('common.noMatches')}
					</Text>
				)}
				{matches.length > limit && (
					<Button
						variant="plain"
						label={t('common.showMore', { count: matches.length - limit })}
						onPress={() => setLimit(limit + PAGE)}
					/>
				)}
			</Group>
			{unseen > 0 && <Text variant="caption">{t('common.unseenKept', { count: unseen })}</Text>}
		</View>
	);
}
