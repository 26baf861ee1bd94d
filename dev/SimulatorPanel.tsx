import { useStore } from 'zustand';
import { moveCoordinates } from '@/core/places/geometry';
import { resolveZone } from '@/core/places/zoneLookup';
import { convertWallTime } from '@/core/time/zonedTime';
import { getZoneOffset } from '@/core/time/zoneOffset';
import { extendAlertQueue } from '@/store/alerts/extendAlertQueue';
import type { Coordinates, Instant } from '@/types/model';
import { CITIES } from '../test/standins/cities';
import { PermissionSelects, PhoneCheckbox, PhoneSelect, type PhoneProps } from './PhoneFields';

interface SimulatorPanelProps extends PhoneProps {
    onRelaunch: () => void;
}

export default function SimulatorPanel({ phone, onRelaunch }: SimulatorPanelProps) {
    const { timeZone, position, pendingAlerts, clockOffsetMs } = useStore(phone);
    const now = phone.services.clock.getNow();
    const formatWallTime = (instant: Instant) =>
        new Date(instant + getZoneOffset(instant, timeZone)).toISOString().slice(0, 16);
    const submitClock = (form: FormData) =>
        phone.setClock(convertWallTime(Date.parse(`${form.get('wallTime')}Z`), timeZone));
    const movePhone = ({ latitude, longitude }: Coordinates) =>
        phone.setState({
            position: { latitude, longitude },
            timeZone: resolveZone({ latitude, longitude }, timeZone, now),
        });

    return (
        <aside className='system panel' aria-label='Simulator'>
            <h2>Simulated phone</h2>
            <form key={`${clockOffsetMs} ${timeZone}`} action={submitClock}>
                <input
                    name='wallTime'
                    type='datetime-local'
                    aria-label='Clock'
                    required
                    defaultValue={formatWallTime(now)}
                />
                <button>Set clock</button>
                <button type='button' onClick={() => phone.setState({ clockOffsetMs: 0 })}>
                    Real time
                </button>
            </form>
            <p>{`${position.latitude.toFixed(2)}, ${position.longitude.toFixed(2)} · ${timeZone}`}</p>
            <div>
                <select
                    aria-label='Move the phone'
                    value=''
                    onChange={(event) => movePhone(CITIES[Number(event.target.value)]!.en)}>
                    <option value=''>Move the phone to…</option>
                    {CITIES.map(({ en }, index) => (
                        <option key={index} value={index}>{`${en.name}, ${en.country}`}</option>
                    ))}
                </select>
                <button onClick={() => movePhone(moveCoordinates(position, 100, 90))}>Move 100 km east</button>
            </div>
            <PhoneCheckbox phone={phone} label='Online' field='isOnline' />
            <PhoneCheckbox phone={phone} label='App in the foreground' field='isInForeground' />
            <PhoneCheckbox phone={phone} label='24-hour clock' field='uses24HourClock' />
            <PhoneSelect phone={phone} label='Phone language' field='language' />
            <PermissionSelects phone={phone} />
            <PhoneSelect phone={phone} label='Geocoder' field='geocoderMode' />
            <PhoneSelect phone={phone} label='Positioning' field='locatorMode' />
            <PhoneSelect phone={phone} label='Scheduling' field='schedulerMode' />
            <div>
                <button onClick={onRelaunch}>Reopen the app</button>
                <button onClick={() => extendAlertQueue(phone.services)}>Run the background task</button>
            </div>
            <p>As on a phone, the app reads permissions, zone and language when it is opened.</p>
            <h2>{`Queued alerts: ${pendingAlerts.length}`}</h2>
            <ol>
                {pendingAlerts.map(({ id, fireAt, type, title, body }) => (
                    <li key={id}>
                        <span>
                            {`${formatWallTime(fireAt).replace('T', ' ')} · ${type}`}
                            <br />
                            <b>{title}</b> {body}
                        </span>
                        <button title='Advances the clock to this alert' onClick={() => phone.setClock(fireAt)}>
                            Deliver
                        </button>
                    </li>
                ))}
            </ol>
        </aside>
    );
}
