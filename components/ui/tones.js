/** The colours and default icon that tags and banners give to each kind of news. */
export const TONES = {
	neutral: {
		ground: 'bg-pressed',
		text: 'text-muted',
		color: 'muted',
		icon: 'information-outline',
	},
	info: { ground: 'bg-tint-soft', text: 'text-tint', color: 'tint', icon: 'information-outline' },
	success: {
		ground: 'bg-success-soft',
		text: 'text-success',
		color: 'success',
		icon: 'check-circle-outline',
	},
	warning: {
		ground: 'bg-warning-soft',
		text: 'text-warning',
		color: 'warning',
		icon: 'alert-outline',
	},
	danger: {
		ground: 'bg-danger-soft',
		text: 'text-danger',
		color: 'danger',
		icon: 'alert-circle-outline',
	},
};
