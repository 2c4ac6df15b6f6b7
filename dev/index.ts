import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import { createDeviceServices } from '@/services/device-services';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
