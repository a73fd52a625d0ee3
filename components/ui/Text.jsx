import { cva } from 'class-variance-authority';
import { Text as NativeText } from 'react-native';

import { classes } from '@/lib/classes';

const styleOf = cva('font-sans text-base text-foreground', {
	variants: {
		variant: {
			strong: 'font-strong',
			muted: 'text-muted',
			caption: 'text-sm text-muted',
			heading: 'font-strong text-lg',
			title: 'font-strong text-2xl',
			figure: 'font-strong text-3xl',
		},
	},
});

/** All text. `variant` is `strong`, `muted`, `caption`, `heading`, `title` or `figure`. */
export function Text({ variant, className, 'aria-live': liveRegion, ...props }) {
	// React Native maps `aria-live` on a View, but not on a Text.
	return (
		<NativeText
			accessibilityLiveRegion={liveRegion}
			className={classes(styleOf({ variant }), className)}
			{...props}
		/>
	);
}
