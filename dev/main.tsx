import { createRoot } from 'react-dom/client';
import { createPreviewApp } from './createPreviewApp';
import { openStorage } from './openStorage';
import { PhonePanel } from './phonePanel/PhonePanel';

const App = createPreviewApp(await openStorage());

createRoot(document.getElementById('app')!).render(<App />);
createRoot(document.getElementById('phone-panel')!).render(<PhonePanel />);
