import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useEffect, useState } from 'react';
import { BackHandler, Platform, View } from 'react-native';
import RoundButton from '@/components/RoundButton/RoundButton';
import Screen from '@/components/Screen/Screen';
import ScreenHeader from '@/components/ScreenHeader/ScreenHeader';
import TextField from '@/components/TextField/TextField';
import { useLocale } from '@/store/hooks';
import { loadArticles } from '@/store/useArticles';
import ArticleList from './ArticleList';
import CategoryTabs from './CategoryTabs';
import { styles } from './LibraryScreen.styles';

export default function LibraryScreen() {
    const { t } = useLocale();
    // Null while the search field is closed.
    const [query, setQuery] = useState<string | null>(null);
    const isSearchOpen = query !== null;
    const deferredQuery = useDeferredValue(query?.trim() ?? '');

    useEffect(() => {
        // A preload only: the Article screen repeats the load and reports a failure.
        loadArticles().catch(() => undefined);
    }, []);

    useFocusEffect(
        useCallback(() => {
            if (!isSearchOpen || Platform.OS !== 'android') {
                return undefined;
            }
            const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
                setQuery(null);
                return true;
            });
            return () => subscription.remove();
        }, [isSearchOpen]),
    );

    return (
        <Screen hasTabBar>
            {isSearchOpen ? (
                <ScreenHeader>
                    <View style={styles.fill}>
                        <TextField
                            isSearch
                            autoFocus
                            label={t('library.search')}
                            value={query}
                            onChangeText={setQuery}
                        />
                    </View>
                    <RoundButton icon='close' label={t('library.closeSearch')} onPress={() => setQuery(null)} />
                </ScreenHeader>
            ) : (
                <ScreenHeader title={t('tab.Library')}>
                    <RoundButton icon='search' label={t('library.search')} onPress={() => setQuery('')} />
                </ScreenHeader>
            )}
            {deferredQuery !== '' && <ArticleList query={deferredQuery} />}
            <View style={deferredQuery === '' ? styles.fill : styles.hidden}>
                <CategoryTabs />
            </View>
        </Screen>
    );
}
