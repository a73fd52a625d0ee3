import express from 'express';
import multer from 'multer';

import { inMegabytes, LIMITS } from '../../constants/limits.js';
import { invalid, tooLarge } from '../errors.js';

const TOO_LARGE = ['entity.too.large', 'LIMIT_FILE_SIZE'];

const refusalOf = ({ type, code }, maxBytes) =>
	TOO_LARGE.includes(type ?? code)
		? tooLarge('too_large', { limit: inMegabytes(maxBytes) })
		: invalid('bad_request');

const refusing = (read, maxBytes) => (req, res, next) =>
	read(req, res, (error) => next(error && refusalOf(error, maxBytes)));

/** Reads a JSON body into `req.body`. */
export const jsonBody = (maxBytes = LIMITS.bodyBytes) =>
	refusing(express.json({ limit: maxBytes }), maxBytes);

/** Reads a multipart body: one file into `req.file` and a few short fields into `req.body`. */
export function fileBody(field, maxBytes) {
	const limits = { fileSize: maxBytes, files: 1, fields: 8, fieldSize: 1000 };
	return refusing(multer({ limits }).single(field), maxBytes);
}
