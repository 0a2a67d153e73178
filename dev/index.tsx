import '@expo/metro-runtime';

import { registerApp } from '@/shell/register-app';

import { DevMenu } from './menu/DevMenu';
import { createDevServices } from './services';

registerApp(createDevServices(), <DevMenu />);
