import { endpoints, LIMITS, type Account } from '@platazo/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionMenu';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { Page, PageScroll } from '../../components/Page';
import { PageHeader } from '../../components/PageHeader';
import { FieldError, TextField } from '../../components/TextField';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useDisclosure } from '../../components/useDisclosure';
import { useErrorToast } from '../../components/useWrite';
import { useSchemaForm } from '../../data/forms';
import { useServices } from '../../data/services';
import { usePhotoPicker } from '../photos/usePhotoPicker';
import { useAccountActions } from '../sign-in/useAccountActions';

export function ProfileForm({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { api, device, queryClient } = useServices();
  const { updateAccount } = useAccountActions();
  const showError = useErrorToast();
  const photoMenu = useDisclosure();
  const [avatarUrl, setAvatarUrl] = useState(account.avatarUrl);
  const [isSaved, setIsSaved] = useState(false);

  const form = useSchemaForm({
    schema: endpoints.updateAccount.body,
    initialValues: {
      displayName: account.displayName,
      handle: account.handle ?? '',
      bio: account.bio,
      avatarMediaId: undefined as string | null | undefined,
    },
    async onSubmit(changes) {
      await updateAccount(changes);
      void queryClient.invalidateQueries();
      setIsSaved(true);
    },
  });
  useDiscardGuard({ hasChanges: form.isDirty, isSaved });

  function changeAvatar(media: { id: string; url: string } | null) {
    form.setValues({ avatarMediaId: media && media.id });
    setAvatarUrl(media && media.url);
  }

  const picker = usePhotoPicker(async (uri) =>
    api
      .uploadPhoto(randomUUID(), await device.photoFiles.createUploadPart(uri))
      .then(changeAvatar, showError),
  );
  const removeAction =
    avatarUrl !== null &&
    ({
      icon: 'trash-outline',
      label: t('profile.removePhoto'),
      isDestructive: true,
      onPress: () => changeAvatar(null),
    } as const);

  const footer = (
    <>
      <FieldError message={form.submitError} />
      <Button label={t('common.saveChanges')} isBusy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
  return (
    <Page footer={footer}>
      <PageHeader title={t('profile.edit')} />
      <PageScroll>
        <Row gap="lg">
          <Avatar user={{ ...account, avatarUrl }} size="large" />
          <Chip icon="camera-outline" label={t('photo.change')} onPress={photoMenu.open} />
        </Row>
        <FieldError message={picker.error} />
        <TextField
          {...form.getTextProps('displayName')}
          label={t('common.name')}
          autoCapitalize="words"
          autoComplete="name"
        />
        <TextField
          {...form.getTextProps('handle')}
          label={t('profile.handle')}
          hint={t('profile.handleHint')}
          icon="at"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField
          {...form.getTextProps('bio')}
          label={t('profile.bio')}
          multiline
          characterLimit={LIMITS.bioLength.max}
        />
      </PageScroll>
      {photoMenu.isOpen && (
        <ActionSheet
          title={t('photo.change')}
          actions={[picker.cameraAction, picker.libraryAction, removeAction]}
          onClose={photoMenu.close}
        />
      )}
      {picker.overlay}
    </Page>
  );
}
