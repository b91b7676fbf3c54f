import type { Account, DietTag } from '@platazo/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/Chip';
import { DietChips } from '../../components/DietChips';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useWrite } from '../../components/useWrite';
import { useAppDispatch } from '../../data/store';
import { updateFilters } from '../../data/store/search';
import { useAccountActions } from '../sign-in/useAccountActions';

export function DietPreferences({ account }: { account: Account }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { updateAccount } = useAccountActions();
  const [requestedTags, setRequestedTags] = useState(account.dietPrefs);
  const save = useWrite(
    async (dietPrefs: DietTag[]) => {
      await updateAccount({ dietPrefs });
      dispatch(updateFilters({ diet: undefined }));
    },
    { queueName: 'diet-preferences' },
  );

  function changeTags(tags: DietTag[]) {
    setRequestedTags(tags);
    save.run(tags);
  }

  return (
    <Section title={t('settings.diet')}>
      <Panel>
        <ChipGroup>
          <DietChips value={save.isPending ? requestedTags : account.dietPrefs} onChange={changeTags} />
        </ChipGroup>
        <Text variant="caption">{t('settings.dietHint')}</Text>
      </Panel>
    </Section>
  );
}
