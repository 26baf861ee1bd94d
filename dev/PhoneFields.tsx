import { useStore } from 'zustand';
import type { Phone } from '../test/standins/phone';

export interface PhoneProps {
    phone: Phone;
}

const PERMISSION_STATES = ['askable', 'granted', 'blocked'];

const OPTIONS_BY_FIELD = {
    language: ['en', 'ru'],
    notificationPermission: PERMISSION_STATES,
    locationPermission: PERMISSION_STATES,
    geocoderMode: ['working', 'hanging', 'offline', 'unavailable', 'permission'],
    locatorMode: ['working', 'hanging', 'failing'],
    schedulerMode: ['working', 'failing'],
};

interface FieldProps<Field> extends PhoneProps {
    label: string;
    field: Field;
}

export function PhoneSelect({ phone, label, field }: FieldProps<keyof typeof OPTIONS_BY_FIELD>) {
    const value = useStore(phone, (state) => state[field]);
    return (
        <label>
            {label}
            <select value={value} onChange={(event) => phone.setState({ [field]: event.target.value })}>
                {OPTIONS_BY_FIELD[field].map((option) => (
                    <option key={option}>{option}</option>
                ))}
            </select>
        </label>
    );
}

export function PhoneCheckbox({ phone, label, field }: FieldProps<'isOnline' | 'isInForeground' | 'uses24HourClock'>) {
    const isChecked = useStore(phone, (state) => state[field]);
    return (
        <label>
            {label}
            <input type='checkbox' checked={isChecked} onChange={() => phone.setState({ [field]: !isChecked })} />
        </label>
    );
}

export function PermissionSelects({ phone }: PhoneProps) {
    return (
        <>
            <PhoneSelect phone={phone} label='Notification permission' field='notificationPermission' />
            <PhoneSelect phone={phone} label='Location permission' field='locationPermission' />
        </>
    );
}
