import { useStore } from 'zustand';
import { PermissionSelects, type PhoneProps } from './PhoneFields';

const PROMPT_TEXTS = {
    notificationPermission: 'Allow Trikala to send you notifications?',
    locationPermission: 'Allow Trikala to use your location?',
};

/** What the operating system draws over the app: notifications, permission prompts and system settings. */
export default function SystemOverlay({ phone }: PhoneProps) {
    const openPrompt = useStore(phone, (state) => state.openPrompt);
    const isSettingsOpen = useStore(phone, (state) => state.isSettingsOpen);
    const alert = useStore(phone, (state) => state.deliveredAlerts.at(-1));

    return (
        <>
            {alert && (
                <div className='system notification'>
                    <button
                        onClick={() =>
                            phone.setState({
                                deliveredAlerts: [],
                                isInForeground: true,
                                tappedDate: 'date' in alert ? alert.date : null,
                            })
                        }>
                        <b>{alert.title}</b>
                        <br />
                        {alert.body}
                    </button>
                    <button aria-label='Dismiss notification' onClick={() => phone.setState({ deliveredAlerts: [] })}>
                        ×
                    </button>
                </div>
            )}
            {openPrompt && (
                <div className='system dialog' role='dialog' aria-label='Simulated system prompt'>
                    <b>{PROMPT_TEXTS[openPrompt]}</b>
                    <button onClick={() => phone.setState({ [openPrompt]: 'granted' })}>Allow</button>
                    <button onClick={() => phone.setState({ [openPrompt]: 'blocked' })}>Refuse</button>
                </div>
            )}
            {isSettingsOpen && (
                <div className='system dialog' role='dialog' aria-label='Simulated system settings'>
                    <b>System settings</b>
                    <PermissionSelects phone={phone} />
                    <button onClick={() => phone.setState({ isSettingsOpen: false, isInForeground: true })}>
                        Return to the app
                    </button>
                </div>
            )}
        </>
    );
}
