import { browserLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import App from '../../mobile/App';
import { connectFirebase } from '../../mobile/src/api/connectFirebase';
import { storage } from '../../mobile/src/services/storage';
import { connectivity } from './connectivity';
import DatePicker from './DatePicker';
import { dictation } from './dictation';
import { filePicker } from './filePicker';
import './heldTouches';
import { clipboard, sharing } from './sharing';
import { speech } from './speech';

const config = import.meta.env.APP_CONFIG;

const services = {
    config,
    crashes: { identify: () => {}, report: error => console.error(error) },
    firebase: connectFirebase(config, browserLocalPersistence),
    storage,
    connectivity,
    DatePicker,
    filePicker,
    sharing,
    clipboard,
    speech,
    dictation,
};

createRoot(document.getElementById('root')).render(<App services={services} />);
