import { LIMITS, listFormSchema, type ListDetail, type ListSummary } from '@platazo/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Segments } from '../../components/Segments';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { FieldError, TextField } from '../../components/TextField';
import { useDiscardConfirmation } from '../../components/useDiscardGuard';
import { useSchemaForm } from '../../data/forms';
import { VISIBILITY_ICONS } from './ListRow';
import { useListActions } from './useListActions';

interface ListFormSheetProps {
  /** The list to edit; omitted to create one. */
  list?: ListSummary;
  onSaved?: (list: ListDetail) => void;
  onClose: () => void;
}

export function ListFormSheet({ list, onSaved, onClose }: ListFormSheetProps) {
  const { t } = useTranslation();
  const { createList, updateList } = useListActions();
  // One id for every attempt, so that a retry after a lost reply creates no second list.
  const [newListId] = useState(randomUUID);
  const form = useSchemaForm({
    schema: listFormSchema,
    initialValues: {
      title: list?.title ?? '',
      description: list?.description ?? '',
      visibility: list?.visibility ?? 'private',
    },
    async onSubmit(values) {
      const savedList = await (list ? updateList(list.id, values) : createList({ id: newListId, ...values }));
      onClose();
      onSaved?.(savedList);
    },
  });
  const confirmDiscard = useDiscardConfirmation(form.isDirty);
  const visibilityOptions = (['private', 'public'] as const).map((value) => ({
    value,
    label: t(`lists.${value}`),
    icon: VISIBILITY_ICONS[value],
  }));

  const footer = (
    <>
      <FieldError message={form.submitError} />
      <Button
        label={list ? t('common.save') : t('lists.create')}
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <Sheet
      title={list ? t('lists.edit') : t('lists.new')}
      footer={footer}
      onClose={() => confirmDiscard(onClose)}
    >
      <TextField
        {...form.getTextProps('title')}
        label={t('lists.titleLabel')}
        placeholder={t('lists.titleExample')}
      />
      <TextField
        {...form.getTextProps('description')}
        label={t('lists.description')}
        multiline
        characterLimit={LIMITS.listDescriptionLength.max}
      />
      <Segments
        kind="choice"
        options={visibilityOptions}
        value={form.values.visibility}
        onChange={(value) => form.setValues({ visibility: value })}
      />
      <Text variant="caption">{t(`lists.${form.values.visibility}Hint`)}</Text>
    </Sheet>
  );
}
