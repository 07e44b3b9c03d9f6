import '@expo/metro-runtime';
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';

import { DevApp } from './dev-app';

registerRootComponent(DevApp);
