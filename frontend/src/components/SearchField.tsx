import { LIMITS } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';
import { space } from './tokens';

export function SearchField(props: TextFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton
        isPlain
        icon="close-circle"
        label={t('common.clearText')}
        onPress={() => props.onChangeText('')}
      />
    </View>
  );
  return (
    <TextField
      isLabelHidden
      icon="search"
      placeholder={props.label}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={LIMITS.searchTextLength.max}
      accessory={props.value !== '' && clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -space.md } });
