import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { tokens } from '@/tokens';
import AppText from '../AppText/AppText';
import Icon from '../Icon/Icon';
import { styles } from './TextField.styles';
import { useAnnouncement } from '../useAnnouncement';

interface TextFieldProps extends TextInputProps {
    ref?: Ref<TextInput>;
    label: string;
    hint?: string;
    error?: string;
    /** Shows a search icon, and the label as the placeholder. */
    isSearch?: boolean;
}

export default function TextField({ label, hint, error, isSearch, ...inputProps }: TextFieldProps) {
    const note = error ?? hint;
    useAnnouncement(error);
    return (
        <View style={styles.field}>
            {!isSearch && (
                <AppText variant='strong' aria-hidden>
                    {label}
                </AppText>
            )}
            <View style={[styles.box, error !== undefined && styles.invalidBox]}>
                {isSearch && <Icon name='search' size={18} />}
                <TextInput
                    aria-label={label}
                    accessibilityHint={note}
                    placeholder={isSearch ? label : undefined}
                    placeholderTextColor={tokens.color.secondary}
                    selectionColor={tokens.color.accent}
                    keyboardAppearance='dark'
                    enterKeyHint={isSearch ? 'search' : 'done'}
                    autoCorrect={false}
                    {...inputProps}
                    style={styles.input}
                />
            </View>
            {note !== undefined && (
                <AppText
                    variant='caption'
                    color={error ? 'accentText' : 'secondary'}
                    role={error ? 'alert' : undefined}>
                    {note}
                </AppText>
            )}
        </View>
    );
}
