import pTimeout from 'p-timeout';
import { useEffect, useMemo, useState } from 'react';
import { GeocoderError, type GeocoderFailure } from '@/services/GeocoderError';
import type { City } from '@/services/types';
import { useAppStore } from '@/store/hooks';
import { createLatestRunner } from '@/store/latestRunner';

const MIN_QUERY_LENGTH = 2;
const DEBOUNCE_MS = 400;
const SEARCH_TIMEOUT_MS = 8000;

export type CitySearchState =
    { status: 'idle' | 'searching' | 'noMatch' | GeocoderFailure } | { status: 'found'; cities: City[] };

function useIsOnline(): boolean {
    const { network } = useAppStore().services;
    const [isOnline, setIsOnline] = useState(true);
    useEffect(() => {
        void network.isOnline().then(setIsOnline);
        return network.subscribe(setIsOnline);
    }, [network]);
    return isOnline;
}

/** Searches after a pause in typing. Changing `attemptCount` repeats the same search. */
export function useCitySearch(text: string, attemptCount: number): CitySearchState {
    const { geocoder } = useAppStore().services;
    const isOnline = useIsOnline();
    const query = text.trim().replace(/\s+/g, ' ');
    const [runLatestSearch] = useState(createLatestRunner);
    // The identity of this object ties a response to its request.
    const request = useMemo(
        () => (isOnline && query.length >= MIN_QUERY_LENGTH ? { query, attemptCount } : null),
        [isOnline, query, attemptCount],
    );
    const [response, setResponse] = useState<{ request: object; state: CitySearchState }>();

    useEffect(() => {
        if (!request) {
            return undefined;
        }
        let isCancelled = false;
        const publishState = (state: CitySearchState) => {
            if (!isCancelled) {
                setResponse({ request, state });
            }
        };
        const searchCities = async () => {
            const cities = isCancelled ? [] : await geocoder.search(request.query);
            publishState(cities.length > 0 ? { status: 'found', cities } : { status: 'noMatch' });
        };
        const debounceTimer = setTimeout(() => {
            pTimeout(runLatestSearch(searchCities), { milliseconds: SEARCH_TIMEOUT_MS }).catch((error) =>
                publishState({ status: error instanceof GeocoderError ? error.failure : 'offline' }),
            );
        }, DEBOUNCE_MS);
        return () => {
            isCancelled = true;
            clearTimeout(debounceTimer);
        };
    }, [request, geocoder, runLatestSearch]);

    if (!request) {
        return { status: isOnline ? 'idle' : 'offline' };
    }
    return response?.request === request ? response.state : { status: 'searching' };
}
