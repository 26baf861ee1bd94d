import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
    Day: undefined;
    Calendar: undefined;
    Library: undefined;
    Settings: undefined;
};

export type RootStackParamList = {
    Onboarding: undefined;
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
    Article: { articleId: string };
    Places: undefined;
    About: undefined;
    CitySearch: undefined;
    MyLocation: undefined;
    /** `timeZone` is the user's choice from ZonePicker. */
    ManualEntry: { timeZone: string } | undefined;
    /** With `placeId` the choice is saved to that place; without it, it is returned to ManualEntry. */
    ZonePicker: { timeZone: string; placeId?: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

declare global {
    namespace ReactNavigation {
        // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
        interface RootParamList extends RootStackParamList {}
    }
}
