import { QUESTION_INDICATORS } from './questions.js';

/** The indicators that a new project starts with, in the order of the dashboard. */
export const PRESET_INDICATORS = [...QUESTION_INDICATORS];
