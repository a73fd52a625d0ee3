import { View } from 'react-native';

import { classes } from '@/lib/classes';

/** How far `value` is towards `max`; green once there. Write the figures beside it. */
export function ProgressBar({ label, value, max = 100 }) {
	const percent = max > 0 ? Math.floor(100 * Math.min(1, Math.max(0, value / max))) : 0;
	return (
		<View
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			className="my-1 h-2 overflow-hidden rounded-full bg-line"
		>
			<View
				style={{ width: `${percent}%` }}
				className={classes('h-2 rounded-full', percent === 100 ? 'bg-success' : 'bg-tint')}
			/>
		</View>
	);
}
