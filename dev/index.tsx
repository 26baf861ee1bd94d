import { registerRootComponent } from 'expo';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import App from '@/App';
import { createBrowserPhone } from './browserPhone';
import './simulator.css';
import SimulatorPanel from './SimulatorPanel';
import SystemOverlay from './SystemOverlay';

const PANEL_MIN_WINDOW_WIDTH = 900;

const phone = createBrowserPhone();

// Browser tests and the developer console control the device through this global.
Object.assign(globalThis, { phone });

function Simulator() {
    const [launchCount, setLaunchCount] = useState(0);
    const hasPanel = useWindowDimensions().width >= PANEL_MIN_WINDOW_WIDTH;
    return (
        <div className={hasPanel ? 'simulator with-panel' : 'simulator'}>
            <link rel='icon' href='data:,' />
            <main className='phone'>
                <App key={launchCount} services={phone.services} />
                <SystemOverlay phone={phone} />
            </main>
            {hasPanel && <SimulatorPanel phone={phone} onRelaunch={() => setLaunchCount(launchCount + 1)} />}
        </div>
    );
}

registerRootComponent(Simulator);
