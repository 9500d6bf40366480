import Constants from 'expo-constants';
import { z } from 'zod';

import { createPhoneServices } from '@/services/createPhoneServices';

import { registerApp } from './registerApp';

const { apiUrl } = z.object({ apiUrl: z.url() }).parse(Constants.expoConfig?.extra);

registerApp(createPhoneServices(apiUrl));
