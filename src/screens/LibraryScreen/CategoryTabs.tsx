import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { View } from 'react-native';
import TabStrip from '@/components/TabStrip/TabStrip';
import { useLocale } from '@/store/hooks';
import { ARTICLE_CATEGORIES, type ArticleCategory } from '@/types/model';
import ArticleList from './ArticleList';
import { styles } from './LibraryScreen.styles';

const Tabs = createBottomTabNavigator<Record<ArticleCategory, undefined>>();

export default memo(function CategoryTabs() {
    const { t } = useLocale();

    const renderTabBar = ({ state, navigation }: BottomTabBarProps) => (
        <View style={styles.tabBar}>
            <TabStrip
                isStretched
                label={t('tab.Library')}
                options={ARTICLE_CATEGORIES}
                selected={ARTICLE_CATEGORIES[state.index]!}
                getOptionLabel={(category) => t(`library.tab.${category}`)}
                onSelect={(category) => navigation.navigate(category)}
            />
        </View>
    );

    return (
        <Tabs.Navigator
            tabBar={renderTabBar}
            backBehavior='none'
            screenOptions={{ headerShown: false, tabBarPosition: 'top' }}>
            {ARTICLE_CATEGORIES.map((category) => (
                <Tabs.Screen key={category} name={category}>
                    {() => <ArticleList category={category} />}
                </Tabs.Screen>
            ))}
        </Tabs.Navigator>
    );
});
