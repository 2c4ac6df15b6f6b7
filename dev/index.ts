import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { DevApp } from './dev-app';
import { createDevServices } from './dev-services';
import { installSwitchableFetch } from './stand-ins/switchable-network';

installSwitchableFetch();
const services = createDevServices();

registerRootComponent(() => createElement(DevApp, { services }));
