import { PHOTO_ASPECT_RATIO } from '@platazo/contract';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ActionSheet } from '../../components/ActionMenu';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column, useContentWidth } from '../../components/Layout';
import { Photo, type PhotoSource } from '../../components/Photo';
import { Text } from '../../components/Text';
import { FieldError, fieldStyles } from '../../components/TextField';
import { colors, radius, space } from '../../components/tokens';
import { Touchable } from '../../components/Touchable';
import { useDisclosure } from '../../components/useDisclosure';
import { useServices } from '../../data/services';
import { DraftPhoto } from '../outbox/DraftPhoto';
import { usePhotoPicker } from '../photos/usePhotoPicker';
import type { FieldProps } from './review-values';

const WIDTH_FRACTION = 0.345;

export function PhotoField({
  values,
  errors,
  onChange,
  publishedPhoto,
}: FieldProps & { publishedPhoto?: PhotoSource }) {
  const { t } = useTranslation();
  const { photoFiles } = useServices().device;
  const width = Math.round(useContentWidth() * WIDTH_FRACTION);
  const menu = useDisclosure();
  const picker = usePhotoPicker(async (uri) => {
    const mediaId = randomUUID();
    await photoFiles.store(mediaId, uri);
    onChange({ mediaId });
  });
  const error = picker.error ?? errors.mediaId;
  const photo = values.mediaId ? (
    <DraftPhoto mediaId={values.mediaId} width={width} />
  ) : (
    publishedPhoto && <Photo source={publishedPhoto} width={width} />
  );

  return (
    <Column gap="xs" style={{ width }}>
      {photo ? (
        <View>
          {photo}
          <View style={styles.editButton}>
            <IconButton icon="crop" label={t('photo.change')} onPress={menu.open} />
          </View>
        </View>
      ) : (
        <View testID="photo-field" style={[styles.sources, error !== undefined && fieldStyles.invalid]}>
          {[picker.cameraAction, picker.libraryAction].map(({ icon, label, onPress }, index) => (
            <Touchable key={icon} onPress={onPress} style={[styles.source, index === 0 && styles.mainSource]}>
              <Icon name={icon} size={26} />
              <Text variant="label" color="title">
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
      {picker.isBusy && (
        <ActivityIndicator aria-label={t('common.loading')} color={colors.gold} style={styles.spinner} />
      )}
      <FieldError message={error} />
      {menu.isOpen && (
        <ActionSheet
          title={t('photo.change')}
          actions={[picker.cropAction, picker.cameraAction, picker.libraryAction]}
          onClose={menu.close}
        />
      )}
      {picker.overlay}
    </Column>
  );
}

const styles = StyleSheet.create({
  sources: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radius.button,
    borderWidth: 1.5,
    borderColor: colors.edgeFocused,
    backgroundColor: colors.panel,
  },
  source: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  mainSource: { backgroundColor: colors.secondaryFill },
  editButton: { position: 'absolute', right: space.xs, bottom: space.xs },
  spinner: { position: 'absolute', top: space.sm, right: space.sm },
});
