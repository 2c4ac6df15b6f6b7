import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';

import { App } from '@/app/app';
import { readConfiguration } from '@/constants/configuration';
import { createDeviceServices } from '@/services/device-services';
import { createFirebaseClients } from '@/services/firebase/firebase-services';

const configuration = readConfiguration(Constants.expoConfig?.extra?.applicationId);
const firebaseClients = createFirebaseClients(configuration, getReactNativePersistence(AsyncStorage));
const services = createDeviceServices(configuration, firebaseClients);

registerRootComponent(() => createElement(App, { services }));
