import '../global.css';
import './preview.css';
import { createRoot } from 'react-dom/client';
import App from '../App';
import { createAppServices } from '../bootstrap/createAppServices';
import { createBrowserDevice } from './browser/createBrowserDevice';

// The end-to-end tests point each page at their own server.
const apiUrl = localStorage.getItem('apiUrl') ?? 'http://localhost:3000';
const services = createAppServices(createBrowserDevice(apiUrl), { apiUrl });

createRoot(document.getElementById('root')!).render(<App services={services} />);
