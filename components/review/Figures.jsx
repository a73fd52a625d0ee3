import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { classes } from '@/lib/classes';
import { fieldLabel, fieldText } from '@/lib/recordText';
import { figuresOf } from '@/lib/reviewing';

function Figure({ figure: { code, field, value, earlier, jump }, month, words }) {
	return (
		<View accessible className="flex-row gap-3 border-t border-line py-1.5">
			<Text variant="muted" className="flex-1">
				{fieldLabel(code, field, words)}
			</Text>
			<View className="max-w-[60%] items-end">
				<View className="max-w-full flex-row items-center gap-1">
					{jump && <Icon name={`arrow-${jump}-bold`} color="warning" size={18} />}
					<Text variant="strong" className={classes('shrink text-right', jump && 'text-warning')}>
						{fieldText(value, field, words)}
					</Text>
				</View>
				{month && (earlier ?? value) != null && (
					<Text variant="caption" className="text-right">
						{`${month}: ${fieldText(earlier, field, words)}`}
					</Text>
				)}
			</View>
		</View>
	);
}

const isSame = ({ value, earlier }) => value === earlier;

/** An entry's values, each with that of the entry before it; if `brief`, only where they differ. */
export function Figures({ item, words, brief }) {
	const { t, format, rules } = words;
	const figures = figuresOf(item, rules);
	const month = item.previous && format.month(item.previous.month);
	return (
		<View>
			{figures.map((figure) => (
				<Figure
					key={figure.code}
					figure={figure}
					month={!(brief && isSame(figure)) && month}
					words={words}
				/>
			))}
			{!month && <Text variant="caption">{t('review.figures.first')}</Text>}
			{month && brief && figures.some(isSame) && (
				<Text variant="caption">{t('review.figures.same', { month })}</Text>
			)}
		</View>
	);
}
