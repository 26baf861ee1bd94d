import Button from '@/components/Button/Button';
import EmptyState from '@/components/EmptyState/EmptyState';
import Screen from '@/components/Screen/Screen';
import ScrollBody from '@/components/ScrollBody/ScrollBody';
import { useLocale } from '@/store/hooks';
import { styles } from './FaultScreen.styles';

interface FaultScreenProps {
    fault: 'crash' | 'unreadable' | 'newerVersion';
    onRetry: () => void;
}

export default function FaultScreen({ fault, onRetry }: FaultScreenProps) {
    const { t } = useLocale();
    return (
        <Screen>
            <ScrollBody contentContainerStyle={styles.content}>
                <EmptyState icon='alert-circle-outline' title={t(`fault.${fault}Title`)} message={t(`fault.${fault}`)}>
                    <Button variant='primary' label={t('action.retry')} onPress={onRetry} />
                </EmptyState>
            </ScrollBody>
        </Screen>
    );
}
