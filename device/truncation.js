// A zip without an archive comment ends in a 22-byte record that starts with this signature.
const ZIP_TRAILER_LENGTH = 22;
const ZIP_TRAILER_SIGNATURE = [0x50, 0x4b, 0x05, 0x06];

/**
 * Detects a truncated response body. On Android, expo/fetch ends the stream without an error if the
 * connection drops before the first read. A streamed zip has no Content-Length, so its trailer is
 * checked instead.
 *
 * @param {Headers} headers The response headers.
 */
export function createTruncationDetector(headers) {
	const expectedByteCount = Number(headers.get('content-length'));
	const isZip = headers.get('content-type') === 'application/zip';
	let byteCount = 0;
	let trailer = [];

	const hasZipTrailer = () => ZIP_TRAILER_SIGNATURE.every((byte, index) => trailer[index] === byte);

	return {
		addChunk(bytes) {
			byteCount += bytes.length;
			trailer = [...trailer, ...bytes.slice(-ZIP_TRAILER_LENGTH)].slice(-ZIP_TRAILER_LENGTH);
		},
		isTruncated: () => byteCount < expectedByteCount || (isZip && !hasZipTrailer()),
	};
}
