import 'react-native-gesture-handler';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { readConfig } from './src/config';
import { clipboard } from './src/services/clipboard';
import { connectivity } from './src/services/connectivity';
import { startCrashReports } from './src/services/crashes';
import DatePicker from './src/services/DatePicker';
import { dictation } from './src/services/dictation';
import { filePicker } from './src/services/filePicker';
import { createFirebase } from './src/services/firebase';
import { sharing } from './src/services/sharing';
import { speech } from './src/services/speech';
import { storage } from './src/services/storage';

const config = readConfig();

const services = {
    config,
    crashes: startCrashReports(config),
    firebase: createFirebase(config, storage),
    storage,
    connectivity,
    DatePicker,
    filePicker,
    sharing,
    clipboard,
    speech,
    dictation,
};

AppRegistry.registerComponent(name, () => () => createElement(App, { services }));
