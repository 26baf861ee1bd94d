import type { Permission } from '@/services/types';
import { waitUntil, type PermissionKey, type PhoneStore } from './phoneState';

/** A request stays pending until the state leaves `askable`, as it does when the user answers the prompt. */
export function createPermission(phone: PhoneStore, key: PermissionKey): Permission {
    return {
        getState: async () => phone.getState()[key],
        async request() {
            if (phone.getState()[key] === 'askable') {
                phone.setState({ openPrompt: key });
                await waitUntil(phone, (state) => state[key] !== 'askable');
                phone.setState({ openPrompt: null });
            }
            return phone.getState()[key];
        },
    };
}
