import { act, renderHook } from '@testing-library/react-native';
import { useCitySearch } from '@/screens/CitySearchScreen/useCitySearch';
import { createAppStore } from '@/store/appStore';
import { AppStoreContext } from '@/store/hooks';
import { setUpPhone } from '../support/storeHarness';

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function renderCitySearch() {
    const store = createAppStore(setUpPhone().services);
    const requests = [];
    store.services.geocoder.search = (query) => new Promise((resolve) => requests.push({ query, resolve }));
    const { result, rerender } = renderHook((text) => useCitySearch(text, 0), {
        initialProps: '',
        wrapper: ({ children }) => <AppStoreContext value={store}>{children}</AppStoreContext>,
    });
    const typeText = async (text, pauseMs) => {
        rerender(text);
        await advanceTime(pauseMs);
    };
    return { result, requests, typeText };
}

test('one character sends no request', async () => {
    const { requests, typeText } = renderCitySearch();
    await typeText(' M ', 1000);
    expect(requests).toEqual([]);
});

test('a request is sent only after a 400 ms pause', async () => {
    const { requests, typeText } = renderCitySearch();
    await typeText('Mo', 399);
    await typeText('Mos', 400);
    expect(requests).toMatchObject([{ query: 'Mos' }]);
});

test('only the newest query follows a request in flight', async () => {
    const { requests, typeText } = renderCitySearch();
    await typeText('Mo', 400);
    await typeText('Mos', 400);
    await typeText('Moscow', 400);
    expect(requests).toHaveLength(1);
    await act(async () => requests[0].resolve([]));
    expect(requests).toMatchObject([{ query: 'Mo' }, { query: 'Moscow' }]);
});

test('a late response to an older query is not shown', async () => {
    const { result, requests, typeText } = renderCitySearch();
    await typeText('Moscow', 400);
    await typeText('Puri', 400);
    await act(async () => requests[0].resolve([{ name: 'Moscow' }]));
    expect(result.current).toEqual({ status: 'searching' });
});

test('a request times out after 8 s', async () => {
    const { result, typeText } = renderCitySearch();
    await typeText('Moscow', 400 + 7999);
    expect(result.current).toEqual({ status: 'searching' });
    await advanceTime(1);
    expect(result.current).toEqual({ status: 'offline' });
});
