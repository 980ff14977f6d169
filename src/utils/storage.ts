import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** The session and the cache. Signing out empties it. */
export const accountStorage = createAsyncStorage('account');

/** What belongs to the phone, whoever is signed in. */
export const deviceStorage = createAsyncStorage('device');
