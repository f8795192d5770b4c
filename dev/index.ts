import { registerRootComponent } from 'expo';

import { DevApp } from './DevApp';

import '../mobile/global.css';

registerRootComponent(DevApp);
