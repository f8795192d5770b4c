import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDeviceServices } from '@/adapters/deviceServices';
import { App } from '@/App';

import './global.css';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
