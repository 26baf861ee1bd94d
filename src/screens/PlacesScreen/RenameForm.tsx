import { useState } from 'react';
import Button from '@/components/Button/Button';
import TextField from '@/components/TextField/TextField';
import WrapRow from '@/components/WrapRow/WrapRow';
import { validatePlaceForm } from '@/core/places/placeForm';
import { useAppStore, useLocale } from '@/store/hooks';
import { renamePlace } from '@/store/profileActions';

interface RenameFormProps {
    placeId: string;
    initialName: string;
    onClose: () => void;
}

export default function RenameForm({ placeId, initialName, onClose }: RenameFormProps) {
    const { t } = useLocale();
    const store = useAppStore();
    const [name, setName] = useState(initialName);
    const error = validatePlaceForm({ name }).name;

    const submitName = () => {
        if (!error) {
            renamePlace(store, placeId, name);
            onClose();
        }
    };

    return (
        <>
            <TextField
                autoFocus
                label={t('form.name')}
                value={name}
                error={error && t(`formError.${error}`)}
                onChangeText={setName}
                onSubmitEditing={submitName}
            />
            <WrapRow>
                <Button variant='primary' label={t('action.save')} onPress={submitName} />
                <Button variant='inset' label={t('action.cancel')} onPress={onClose} />
            </WrapRow>
        </>
    );
}
