import { useNavigation } from '@react-navigation/native';
import { useLocale } from '@/store/hooks';
import Card from '../Card/Card';
import ListRow from '../ListRow/ListRow';

interface PlaceMethodsProps {
    hidesGps?: boolean;
}

const METHODS = [
    { mode: 'city', icon: 'search-outline', route: 'CitySearch' },
    { mode: 'gps', icon: 'navigate-outline', route: 'MyLocation' },
    { mode: 'manual', icon: 'create-outline', route: 'ManualEntry' },
] as const;

/** The three ways to add a place. */
export default function PlaceMethods({ hidesGps }: PlaceMethodsProps) {
    const { t } = useLocale();
    const navigation = useNavigation();
    return METHODS.filter(({ mode }) => !hidesGps || mode !== 'gps').map(({ mode, icon, route }) => (
        <Card key={mode}>
            <ListRow
                icon={icon}
                title={t(`setup.${mode}`)}
                subtitle={t(`setup.${mode}Hint`)}
                onPress={() => navigation.navigate(route)}
            />
        </Card>
    ));
}
