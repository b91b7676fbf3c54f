import { endpoints } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useSchemaForm } from '../../data/forms';
import { useServices } from '../../data/services';

/** A dish or a place, which moderators can rename and merge. */
export interface CatalogEntry {
  type: 'dish' | 'place';
  id: string;
  name: string;
}

export function RenameSheet({ entry, onClose }: { entry: CatalogEntry; onClose: () => void }) {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const endpoint = entry.type === 'dish' ? endpoints.renameDish : endpoints.renamePlace;
  const form = useSchemaForm({
    schema: endpoint.body,
    initialValues: { name: entry.name },
    async onSubmit(body) {
      await api.call(endpoint, { params: { id: entry.id }, body });
      void queryClient.invalidateQueries();
      onClose();
    },
  });
  return (
    <Sheet
      title={t('moderation.rename')}
      footer={<Button label={t('common.save')} isBusy={form.isSubmitting} onPress={form.submitForm} />}
      onClose={onClose}
    >
      <TextField
        {...form.getTextProps('name')}
        error={form.getError('name') ?? form.submitError}
        label={t('common.name')}
      />
    </Sheet>
  );
}
