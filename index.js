import './global.css';
import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { createAppServices } from './bootstrap/createAppServices';
import { config } from './config';
import { createNativeDevice } from './device/createNativeDevice';

const services = createAppServices(createNativeDevice(config), config);

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
