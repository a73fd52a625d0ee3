import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { disk } from '@/device/disk';
import { createFiles } from '@/device/files';
import { location } from '@/device/location';
import { network } from '@/device/network';
import { createPhotos } from '@/device/photos';
import { secrets } from '@/device/secrets';

/** All that the app asks of the phone. Screens reach it through `useDevice()`. */
export const phoneModules = {
	storage: AsyncStorage,
	secrets,
	network,
	location,
	photos: createPhotos(disk),
	files: createFiles(disk),
	newId: randomUUID,
};
