import { getReactNativePersistence } from 'firebase/auth';
import { connectFirebase } from '../api/connectFirebase';

export const createFirebase = (config, storage) =>
    connectFirebase(config, getReactNativePersistence(storage));
