import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import Button from '@/components/Button/Button';
import EmptyState from '@/components/EmptyState/EmptyState';
import ScrollBody from '@/components/ScrollBody/ScrollBody';
import { useLocale } from '@/store/hooks';

interface DiscardPromptProps {
    hasUnsavedInput: boolean;
    children: ReactNode;
}

/** Shows a confirmation instead of `children` when the user goes back with unsaved input. */
export default function DiscardPrompt({ hasUnsavedInput, children }: DiscardPromptProps) {
    const { t } = useLocale();
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

    usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
        // POP_TO comes from saving the form or tapping an alert, not from going back.
        if (action.type === 'POP_TO') {
            navigation.dispatch(action);
        } else {
            setBlockedAction(blockedAction ? null : action);
        }
    });

    if (!blockedAction) {
        return children;
    }
    return (
        <ScrollBody>
            <EmptyState icon='help-circle-outline' message={t('form.discardTitle')}>
                <Button variant='primary' label={t('form.keepEditing')} onPress={() => setBlockedAction(null)} />
                <Button label={t('form.discard')} onPress={() => navigation.dispatch(blockedAction)} />
            </EmptyState>
        </ScrollBody>
    );
}
