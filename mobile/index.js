import 'react-native-gesture-handler';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { readConfig } from './src/config';
import { connectivity } from './src/services/connectivity';
import { startCrashReports } from './src/services/crashes';
import DatePicker from './src/services/DatePicker';
import { createFirebase } from './src/services/firebase';
import { storage } from './src/services/storage';

const config = readConfig();

const services = {
    config,
    crashes: startCrashReports(config),
    firebase: createFirebase(config, storage),
    storage,
    connectivity,
    DatePicker,
};

AppRegistry.registerComponent(name, () => () => createElement(App, { services }));
