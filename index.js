import './device/intlPolyfills';
import './global.css';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createAppServices } from './bootstrap/createAppServices';
import { syncInBackground } from './bootstrap/syncInBackground';
import { config } from './config';
import { registerBackgroundFetch } from './device/backgroundFetch';
import { createNativeDevice } from './device/createNativeDevice';

const device = createNativeDevice(config);
const services = createAppServices(device, config);

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
registerBackgroundFetch(() => syncInBackground(services)).catch(device.crashReports.reportError);
