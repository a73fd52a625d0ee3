import { registerRootComponent } from 'expo';

import { phoneModules } from '@/device';
import { requireHttps } from '@/device/apiUrl';
import Root from '@/Root';

const device = { ...phoneModules, apiUrl: requireHttps(process.env.EXPO_PUBLIC_API_URL) };

registerRootComponent(() => <Root device={device} />);
