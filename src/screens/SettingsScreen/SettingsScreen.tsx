import { useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';
import AlertNotice from '@/components/AlertNotice/AlertNotice';
import Card from '@/components/Card/Card';
import ChipGroup from '@/components/ChipGroup/ChipGroup';
import ListRow from '@/components/ListRow/ListRow';
import Screen from '@/components/Screen/Screen';
import ScreenHeader from '@/components/ScreenHeader/ScreenHeader';
import ScrollBody from '@/components/ScrollBody/ScrollBody';
import Section from '@/components/Section/Section';
import StorageNotice from '@/components/StorageNotice/StorageNotice';
import SwitchRow from '@/components/SwitchRow/SwitchRow';
import { formatPlaceName } from '@/i18n/placeText';
import { useActivePlace, useAppState, useAppStore, useLocale } from '@/store/hooks';
import { updateSettings } from '@/store/profileActions';
import { SANDHYAS } from '@/types/model';
import QueueSummary from './QueueSummary';

export default function SettingsScreen() {
    const locale = useLocale();
    const { t } = locale;
    const navigation = useNavigation();
    const store = useAppStore();
    const place = useActivePlace();
    const settings = useAppState((state) => state.settings);

    const renderToggle = (key: 'remindBefore' | 'remindAt' | 'festivalEve' | 'festivalBrahma') => (
        <SwitchRow
            label={t(`settings.${key}`)}
            value={settings[key]}
            onChange={(value) => updateSettings(store, { [key]: value })}
        />
    );

    return (
        <Screen hasTabBar>
            <ScreenHeader title={t('tab.Settings')} />
            <ScrollBody>
                <StorageNotice />
                <Card>
                    <ListRow
                        icon='location-outline'
                        title={t('places.title')}
                        subtitle={formatPlaceName(locale, place)}
                        onPress={() => navigation.navigate('Places')}
                    />
                </Card>
                <Section
                    title={t('settings.alerts')}
                    description={Platform.OS === 'android' ? t('queue.batterySaver') : undefined}>
                    <AlertNotice />
                    <QueueSummary />
                </Section>
                <Section title={t('settings.sandhyaReminders')}>
                    <Card>
                        {renderToggle('remindBefore')}
                        {renderToggle('remindAt')}
                    </Card>
                    <Card>
                        {SANDHYAS.map((sandhya) => (
                            <SwitchRow
                                key={sandhya}
                                label={`${t(`sandhya.${sandhya}`)} · ${t(`sunEvent.${sandhya}`).toLowerCase()}`}
                                value={settings.sandhyas[sandhya]}
                                onChange={(value) =>
                                    updateSettings(store, { sandhyas: { ...settings.sandhyas, [sandhya]: value } })
                                }
                            />
                        ))}
                    </Card>
                </Section>
                <Section title={t('settings.festivalAlerts')}>
                    <Card>
                        {renderToggle('festivalEve')}
                        {renderToggle('festivalBrahma')}
                    </Card>
                </Section>
                <Section
                    title={t('settings.fastingRules')}
                    description={t(`settings.rulesHint.${settings.fastingRules}`)}>
                    <ChipGroup
                        label={t('settings.fastingRules')}
                        options={['full', 'simple']}
                        selected={settings.fastingRules}
                        getOptionLabel={(option) => t(`settings.rules.${option}`)}
                        onSelect={(fastingRules) => updateSettings(store, { fastingRules })}
                    />
                </Section>
                <Section title={t('settings.language')}>
                    <ChipGroup
                        label={t('settings.language')}
                        options={['ru', 'en', 'device']}
                        selected={settings.language}
                        getOptionLabel={(option) => t(`settings.languageName.${option}`)}
                        onSelect={(language) => updateSettings(store, { language })}
                    />
                </Section>
                <Card>
                    <ListRow
                        icon='information-circle-outline'
                        title={t('about.title')}
                        onPress={() => navigation.navigate('About')}
                    />
                </Card>
            </ScrollBody>
        </Screen>
    );
}
