import '@expo/metro-runtime';
import './browserStandIns';

import { registerRootComponent } from 'expo';

import { DevApp } from './DevApp';

registerRootComponent(DevApp);
