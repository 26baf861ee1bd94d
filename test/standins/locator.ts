import type { Locator } from '@/services/types';
import { createPermission } from './permission';
import { waitUntil, type PhoneStore } from './phoneState';

export function createLocator(phone: PhoneStore): Locator {
    return {
        permission: createPermission(phone, 'locationPermission'),

        async getCurrentPosition() {
            await waitUntil(phone, (state) => state.locatorMode !== 'hanging');
            const { locatorMode, locationPermission, position } = phone.getState();
            if (locatorMode === 'failing' || locationPermission !== 'granted') {
                throw new Error(`No position: locatorMode=${locatorMode}, locationPermission=${locationPermission}`);
            }
            return position;
        },

        getLastKnownPosition: async () => null,
    };
}
