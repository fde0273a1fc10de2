import { createStore } from '../store/store';
import { memoryDevice } from './memoryDevice';

/** A test may give it another `transport`. */
export const testDevice = memoryDevice();

/** Stands in for `store/appStore` in every jest test: the real store, on a device in memory. */
export const appStore = createStore(testDevice);
