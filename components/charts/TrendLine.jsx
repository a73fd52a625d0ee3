import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';

import { useTheme } from '@/context/ThemeProvider';
import { useFormat } from '@/hooks/useFormat';
import { gridValues, layOutTrend } from '@/lib/trendGeometry';

const HEIGHT = 140;
const DIGIT_WIDTH = 7.5;

function Drawing({ points, width, write }) {
	const { colors, fonts } = useTheme();
	const format = useFormat();
	const grid = gridValues(points.map(({ value }) => value).filter((value) => value != null));
	const left = 10 + DIGIT_WIDTH * Math.max(...grid.map((value) => write(value).length));
	const box = { left, right: width - 6, top: 10, bottom: HEIGHT - 28 };
	const { dots, path, lines, labels } = layOutTrend(points, grid, box);
	const type = { fill: colors.muted, fontFamily: fonts.regular, fontSize: 13 };
	return (
		<Svg width={width} height={HEIGHT}>
			{lines.map(({ value, y }) => (
				<G key={value}>
					<Line x1={left} x2={box.right} y1={y} y2={y} stroke={colors.line} />
					<Text {...type} x={left - 8} y={y + 4} textAnchor="end">
						{write(value)}
					</Text>
				</G>
			))}
			<Path d={path} fill="none" stroke={colors.tint} strokeWidth={2.5} strokeLinejoin="round" />
			{dots.map(({ month, x, y }) => (
				<Circle key={month} cx={x} cy={y} r={points.length > 24 ? 2 : 3.5} fill={colors.tint} />
			))}
			{labels.map(({ month, x, anchor }) => (
				<Text {...type} key={month} x={x} y={HEIGHT - 6} textAnchor={anchor}>
					{format.shortMonth(month)}
				</Text>
			))}
		</Svg>
	);
}

/** A line over `{ month, value }` points, oldest first, with a gap where a value is null. */
export function TrendLine({ label, points, formatValue }) {
	const format = useFormat();
	const [width, setWidth] = useState(0);
	const write = formatValue ?? format.number;
	const spoken = points
		.filter(({ value }) => value != null)
		.map(({ month, value }) => `${format.month(month)}: ${write(value)}`);
	if (points.length === 0) return null;
	return (
		<View
			accessible
			role="img"
			aria-label={[label, ...spoken].join('. ')}
			style={{ height: HEIGHT }}
			onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
		>
			{width > 0 && <Drawing points={points} width={width} write={write} />}
		</View>
	);
}
