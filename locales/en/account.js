export default {
	mail: {
		invitation: {
			subject: 'Your invitation to Gramlekha',
			opening: 'Hello {{name}}. {{inviter}} has added you to {{project}} on Gramlekha.',
			closing: 'The code works once, within 7 days.',
		},
		reset: {
			subject: 'Your Gramlekha password code',
			opening: 'You asked for a code to set a new password.',
			closing:
				'The code works once, within 1 hour. If you did not ask for it, do nothing and your password stays as it is.',
		},
		code: 'Your code: {{code}}',
		steps:
			'Open the Gramlekha app, tap "$t(auth.setPassword)", and enter this code with the password that you want.',
	},
};
