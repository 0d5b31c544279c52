import '../global.css';
import './preview.css';
import { createRoot } from 'react-dom/client';
import { enableScreens } from 'react-native-screens';
import App from '../App';
import { createAppServices } from '../bootstrap/createAppServices';
import { createBrowserDevice } from './browser/createBrowserDevice';

// Detaches the inactive tabs, which is the default on a phone only.
enableScreens();

// A phone ships its fonts. A browser fetches each at its first use, which fails offline.
document.fonts.forEach(font => font.load());

// The end-to-end tests point each page at their own server.
const apiUrl = localStorage.getItem('apiUrl') ?? 'http://localhost:3000';
const services = createAppServices(createBrowserDevice(apiUrl), { apiUrl });

createRoot(document.getElementById('root')!).render(<App services={services} />);
