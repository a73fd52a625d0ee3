/*
 * On a phone, a screen keeps its size while another covers it. A browser's navigator collapses it,
 * and a virtualised list then finds that all its rows fit, and draws every one.
 */
[aria-hidden='true'][style*='display: none'] {
	display: flex !important;
	visibility: hidden;
}
