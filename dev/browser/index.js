import './coveredScreens.css';

import { createFiles } from '@/device/files';
import { createPhotos } from '@/device/photos';

import { disk } from './disk';
import { secrets } from './secrets';
import { storage } from './storage';

/** What a browser lacks. Location, the network state, the pickers and ids work there as they are. */
export const browserStandIns = {
	storage,
	secrets,
	photos: createPhotos(disk),
	files: createFiles(disk),
};
