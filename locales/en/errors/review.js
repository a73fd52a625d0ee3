export default {
	wrong_state: 'This cannot be done to the record as it now stands.',
	photos_missing: 'This story cannot be approved until its photos have arrived.',
	photo_not_listed: 'The story lists no photo of this name. It can have at most 3.',
	photo_type: 'A photo must be a JPEG, PNG or WebP picture.',
	bad_page: 'This page of the list was not named by the server.',
	camera_denied: "The camera is not allowed. Allow it in the phone's settings, or use the gallery.",
	photo_missing: 'The photo is no longer on this phone.',
};
