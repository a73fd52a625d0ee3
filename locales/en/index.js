import account from './account.js';
import admin from './admin.js';
import auth from './auth.js';
import collectives from './collectives.js';
import common from './common.js';
import entries from './entries.js';
import errors from './errors/index.js';
import forms from './forms.js';
import home from './home.js';
import households from './households.js';
import importer from './importer.js';
import more from './more.js';
import records from './records.js';
import reports from './reports.js';
import review from './review.js';
import sync from './sync.js';
import tools from './tools.js';

export default {
	account,
	admin,
	auth,
	collectives,
	common,
	entries,
	errors,
	forms,
	home,
	households,
	importer,
	more,
	records,
	reports,
	review,
	sync,
	tools,
};
