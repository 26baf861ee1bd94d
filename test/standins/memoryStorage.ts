import type { KeyValueStorage } from '@/services/types';

export function createMemoryStorage(items: Record<string, string> = {}): KeyValueStorage & { items: typeof items } {
    return {
        items,
        getItem: async (key) => items[key] ?? null,
        async setItem(key, value) {
            items[key] = value;
        },
    };
}
