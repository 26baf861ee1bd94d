import type { Permission, PermissionState } from './types';

interface PermissionResponse {
    status: string;
    canAskAgain: boolean;
}

// Android 13+ reports "denied" before the first notification prompt, so only canAskAgain identifies a refusal.
function convertResponse({ status, canAskAgain }: PermissionResponse): PermissionState {
    if (status === 'granted') {
        return 'granted';
    }
    return canAskAgain ? 'askable' : 'blocked';
}

export function createExpoPermission(
    getPermission: () => Promise<PermissionResponse>,
    requestPermission: () => Promise<PermissionResponse>,
): Permission {
    return {
        getState: async () => convertResponse(await getPermission()),
        request: async () => convertResponse(await requestPermission()),
    };
}
