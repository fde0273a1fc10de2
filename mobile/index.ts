import './src/platform/timeZoneData';
import './src/lib/calendarImport/backgroundSync';
import './global.css';
import { registerRootComponent } from 'expo';
import { App } from './src/App';

registerRootComponent(App);
