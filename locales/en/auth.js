export default {
	tagline: 'Village records, with or without a signal',
	email: 'E-mail',
	password: 'Password',
	signIn: 'Sign in',
	setPassword: 'New here, or forgot your password?',
	expired: {
		message: 'Sync needs your password again. You can keep working.',
		action: 'Enter password',
		later: 'Later',
	},
	wrongDate: "The date on this phone is wrong. Correct it in the phone's settings.",
};
