export default {
	setPassword: 'Set your password',
	setAndSignIn: 'Save and sign in',
	askForCode: 'Mail me a code',
	codeSent: 'If this address has an account, a code is on its way. Look in Spam too.',
	code: 'Code',
	codeHint: 'The 10 digits in that mail, or in your invitation.',
	currentPassword: 'Current password',
	newPassword: 'New password',
	passwordHint: 'At least 8 characters.',
	passwordSaved: 'Password saved',
	otherPhones: 'Any other phone that you use will ask for the new password.',
	projects: {
		about:
			'Each project has its own villages, users and records. To start another, use Clone project in Admin.',
		from: 'From {{date}}',
		open: 'Open now',
		switch: 'Switch to this project',
		switched: 'Now in {{name}}',
		unsent_one:
			'1 record has not been sent. It stays on this phone and goes when you come back to this project.',
		unsent_other:
			'{{count}} records have not been sent. They stay on this phone and go when you come back to this project.',
	},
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
