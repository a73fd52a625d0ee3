import admin from './admin.js';
import formulas from './formulas.js';
import importer from './importer.js';
import review from './review.js';
import rules from './rules.js';
import server from './server.js';

export default { ...admin, ...formulas, ...importer, ...review, ...rules, ...server };
