import { parseReleaseApiUrl } from './src/config/apiUrl';
import { createExpoServices } from './src/device/expo/expoServices';
import { registerApp } from './src/registerApp';

registerApp(createExpoServices(parseReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL)));
